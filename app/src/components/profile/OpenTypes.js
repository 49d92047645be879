import { distinct, formatWon, judgeUnitTypes, shortTypeName } from '@aptcal/core';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Note, Row, Strong } from '../common';
import { VerdictPill } from './VerdictPill';
import { shortSupplyLabel } from './supplyLabel';

function AlikeTypes({ complex, unitTypes, supplies, lacks }) {
  const { t } = useWords();
  return (
    <Column $gap="xs" role="listitem">
      <Body $bold $color="strong">
        {distinct(unitTypes.map(shortTypeName)).join(', ')}
      </Body>
      <Row $wrap $gap="xs">
        {supplies.length === 0 && <VerdictPill verdict="no" />}
        {supplies.map((supply) => {
          const name = shortSupplyLabel(t, supply, complex);
          const label = t(`profile.types.${supply.verdict}`, { name });
          return <VerdictPill key={name} verdict={supply.verdict} label={label} />;
        })}
      </Row>
      {lacks.map(({ key, amount }) => (
        <Note key={key}>
          {t(`profile.types.lacks.${key}`, { amount: amount && formatWon(amount) })}
        </Note>
      ))}
    </Column>
  );
}

/** Which unit types are open to the user, and by which supply. Nothing where none is. */
export function OpenTypes({ profile, timeline, unitTypes }) {
  const { t } = useWords();
  const judged = useMemo(
    () => judgeUnitTypes(profile, timeline, unitTypes),
    [profile, timeline, unitTypes],
  );
  if (judged.every(({ verdict }) => verdict === 'no')) return null;
  return (
    <Column testID="open-types">
      <Strong>{t('profile.types.title')}</Strong>
      <Column role="list" $gap="lg">
        {judged.map((alike, index) => (
          <AlikeTypes key={index} complex={timeline.complex} {...alike} />
        ))}
      </Column>
    </Column>
  );
}
