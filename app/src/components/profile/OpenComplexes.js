import { stageLabel } from '@aptcal/core';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useOpenComplex } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectOwnWindows } from '../../store/profile/checkResult';
import { Card, Column, Heading, Icon, Note, Row, Strong, Touchable } from '../common';
import { useFolded } from '../details/parts';
import { VerdictBadge } from './VerdictBadge';

const COMPLEXES_AT_FIRST = 5;

const Link = styled(Touchable)(({ theme }) => ({
  flexDirection: 'row',
  alignItems: 'center',
  gap: theme.space.md,
  padding: `${theme.space.md}px 0`,
  borderTopWidth: 1,
  borderColor: theme.colors.border,
}));

function OpenComplex({ timeline, segment }) {
  const words = useWords();
  const openComplex = useOpenComplex();
  const { complex } = timeline;
  const days = words.format.dayRange(segment.firstDay, segment.lastDay);
  return (
    <Link testID="open-complex" onPress={() => openComplex(complex.id)}>
      <Column $grow $gap="hair">
        <Strong>{complex.name}</Strong>
        <Row $wrap $gap="sm" $rowGap="hair">
          <VerdictBadge timeline={timeline} />
          <Note>{`${stageLabel(words, segment, complex)} · ${days}`}</Note>
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} />
    </Link>
  );
}

/** Where the user can apply, soonest first. */
export function OpenComplexes() {
  const { t } = useWords();
  const now = useNow();
  const windows = useSelector((state) => selectOwnWindows(state, now));
  const [shown, foldButton] = useFolded(windows, COMPLEXES_AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <Card $gap="sm">
      <Heading>{t('profile.result.soonest')}</Heading>
      <Column $gap="none">
        {shown.map((turn) => (
          <OpenComplex key={turn.timeline.complex.id} {...turn} />
        ))}
      </Column>
      {foldButton}
    </Card>
  );
}
