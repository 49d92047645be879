import { useWords } from '../../hooks/useWords';
import { Pill } from '../common';

const TONES = { eligible: 'success', check: 'warning', maybe: 'info', no: 'danger' };

export function VerdictPill({ verdict }) {
  const { t } = useWords();
  return <Pill tone={TONES[verdict]} label={t(`profile.verdict.${verdict}`)} />;
}
