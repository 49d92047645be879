import { gainInWords, shortWon } from '@aptcal/core';
import { useWords } from '../../hooks/useWords';
import { Pill } from '../common';
import { useBenefit } from './useBenefit';

/** The price benefit in one line, for a complex's header. */
export function BenefitLine({ complex }) {
  const { t } = useWords();
  const benefit = useBenefit(complex);
  if (!benefit) return null;
  if (benefit.reason)
    return <Pill tone="plain" label={t(`details.price.none.${benefit.reason}`)} />;
  const { direction, gap } = gainInWords(benefit.size.estimatedGain);
  return (
    <Pill
      tone={direction === 'below' ? 'info' : 'plain'}
      label={t(`details.price.line.${direction}`, { amount: shortWon(gap) })}
    />
  );
}
