import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Column, Note } from '../common';

const Track = styled.View(({ theme }) => ({
  height: 6,
  borderRadius: 3,
  overflow: 'hidden',
  backgroundColor: theme.colors.border,
}));
const Fill = styled.View(({ theme, $share }) => ({
  height: '100%',
  width: `${$share * 100}%`,
  backgroundColor: theme.colors.primary,
}));

/** `step` counts from 1. */
export function StepProgress({ step, total }) {
  const label = useWords().t('common.step', { step, total });
  return (
    <Column $gap="sm">
      <Note aria-hidden>{label}</Note>
      <Track
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={step}
      >
        <Fill $share={step / total} />
      </Track>
    </Column>
  );
}
