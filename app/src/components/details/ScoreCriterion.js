import { NO_OPTION } from '@aptcal/core';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Icon, Touchable } from '../common';
import { signed } from './parts';

const Option = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  padding: '4px 0',
}));

export function ScoreCriterion({ criterion, choice, onChoose }) {
  const { t } = useWords();
  const options = [
    ...criterion.options,
    { index: NO_OPTION, label: t('details.score.none'), points: 0 },
  ];
  return (
    <Column role="radiogroup" aria-label={criterion.label} $gap="none">
      <Body $bold $color="strong">
        {criterion.label}
      </Body>
      {options.map(({ index, label, points }) => (
        <Option
          key={index}
          role="radio"
          aria-label={`${label}, ${t('details.score.points', { count: points })}`}
          aria-checked={index === choice}
          onPress={() => onChoose(index)}
        >
          <Icon
            name={index === choice ? 'radio-button-on' : 'radio-button-off'}
            color={index === choice ? 'link' : 'muted'}
          />
          <Column $grow>
            <Body $color={index === choice ? 'strong' : 'body'}>{label}</Body>
          </Column>
          <Body $bold>{points === 0 ? 0 : signed(points)}</Body>
        </Option>
      ))}
    </Column>
  );
}
