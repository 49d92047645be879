import { useWords } from '../../hooks/useWords';
import { Pill } from '../common';

const TONES = { eligible: 'success', check: 'warning', maybe: 'info', no: 'danger' };

/** `toCheck` is the reason to name beside "Check". `label` takes the place of the verdict's name. */
export function VerdictPill({ verdict, toCheck, label }) {
  const { t } = useWords();
  const name =
    verdict === 'check' && toCheck
      ? t(`eligible.toCheck.${toCheck.outcome === 'skipped' ? 'skipped' : toCheck.key}`)
      : t(`eligible.verdict.${verdict}`);
  return <Pill tone={TONES[verdict]} label={label ?? name} />;
}
