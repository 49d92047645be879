import { formatWon } from '@aptcal/core';
import { useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Body, Column, Icon, Note, Row, Strong, Touchable } from '../common';
import { VerdictPill } from './VerdictPill';

const MARKS = {
  met: { name: 'checkmark-circle-outline', tone: 'success' },
  unmet: { name: 'close-circle-outline', tone: 'danger' },
  skipped: { name: 'help-circle-outline', tone: 'info' },
  unsure: { name: 'help-circle-outline', tone: 'info' },
  note: { name: 'information-circle-outline', tone: 'plain' },
};
const IN_WON = ['deposit', 'saved'];

const Head = styled(Touchable)(({ theme }) => ({
  minHeight: theme.touchTarget,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
}));

function Reason({ reason: { key, outcome, amount } }) {
  const { t } = useWords();
  const shownAmount = IN_WON.includes(key) ? formatWon(amount) : amount;
  return (
    <Row $top>
      <Icon {...MARKS[outcome]} />
      <Column $grow $gap="none">
        <Body>{t(`profile.reason.${key}`, { amount: shownAmount })}</Body>
        {outcome !== 'note' && <Note>{t(`profile.outcome.${outcome}`)}</Note>}
      </Column>
    </Row>
  );
}

/** Folded, it gives what decided the verdict. Unfolded, it gives every test. */
export function StageVerdict({ label, verdict, reasons }) {
  const { t } = useWords();
  const [isUnfolded, setUnfolded] = useState(false);
  const decides = ({ outcome }) => (verdict === 'no' ? outcome === 'unmet' : outcome !== 'met');
  const met = reasons.filter(({ outcome }) => outcome === 'met');
  return (
    <Column $gap="xs">
      <Head aria-expanded={isUnfolded} onPress={() => setUnfolded(!isUnfolded)}>
        <Row $wrap $grow>
          <Strong>{label}</Strong>
          <VerdictPill verdict={verdict} />
          {verdict === 'eligible' && met.length > 1 && (
            <Note>{t('profile.card.allMet', { count: met.length })}</Note>
          )}
        </Row>
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Head>
      {reasons
        .filter((reason) => isUnfolded || met.length === 1 || decides(reason))
        .map((reason, index) => (
          <Reason key={index} reason={reason} />
        ))}
    </Column>
  );
}
