import { describeDuty, describeTiming, describeTurn, isPosting } from '@aptcal/core';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useIsChosen } from '../../hooks/useOpenComplex';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useTurn } from '../../hooks/useTurn';
import { useWords } from '../../hooks/useWords';
import { selectWatchItem } from '../../store/watch';
import { Body, Icon, Note, PageColumn, Row, SwipeToRemove, Touchable } from '../common';
import { StarButton } from '../complex/StarButton';
import { TurnLines } from '../schedule/TurnLines';
import { AlertToggle } from './AlertToggle';
import { StarAlerts } from './StarAlerts';
import { StarMarks } from './StarMarks';
import { StarName } from './StarName';

/** A group's rows are separate cells of the list, which join up into one card. */
const Slice = styled.View(({ theme: { colors, radius }, $isFirst, $isLast }) => ({
  overflow: 'hidden',
  borderWidth: 1,
  borderBottomWidth: $isLast ? 1 : 0,
  borderColor: colors.border,
  borderTopLeftRadius: $isFirst ? radius.card : 0,
  borderTopRightRadius: $isFirst ? radius.card : 0,
  borderBottomLeftRadius: $isLast ? radius.card : 0,
  borderBottomRightRadius: $isLast ? radius.card : 0,
  backgroundColor: colors.card,
}));
const Behind = styled.View(({ theme }) => ({
  width: 110,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor: theme.colors.dangerFill,
}));
const Face = styled(Row).attrs({ $top: true, $gap: 'none' })(({ theme, $isChosen }) => ({
  backgroundColor: theme.colors[$isChosen ? 'chosen' : 'card'],
}));
// The countdown goes under the name where the two don't fit side by side.
const Halves = styled(Row).attrs({ $top: true, $wrap: true, $grow: true, $gap: 'none' })(
  ({ theme }) => ({ marginLeft: -theme.space.xs }),
);
const Opener = styled(Touchable)(({ theme }) => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: 120,
  minHeight: theme.touchTarget,
  padding: `${theme.space.md}px ${theme.space.xs}px ${theme.space.md}px 0`,
}));

function wordTurn(words, turn, { timeline, progress, terms }, now) {
  const described = describeTurn(words, turn, { timeline, progress, terms }, now);
  // The group's heading already says "today". The brief wording has no "tonight" and no "KST".
  const isInKorea = !words.format.zoned('');
  if (turn && !isPosting(turn.segment) && isInKorea) {
    return { ...described, when: describeTiming(words, turn.segment, now, 'brief').when };
  }
  // A winner who has no contract dates yet must not read "Ended".
  if (turn || progress.status !== 'won') return described;
  return { ...described, label: describeDuty(words, turn, timeline, now, progress).title };
}

function Summary({ timeline, watchItem, isOpen, onOpen, onToggle }) {
  const words = useWords();
  const now = useNow();
  const { id, name } = timeline.complex;
  const progress = useProgress(id);
  const turn = useTurn(timeline, now);
  const terms = useTerms(id);
  const described = wordTurn(words, turn, { timeline, progress, terms }, now);
  return (
    <Halves>
      <Opener onPress={onOpen}>
        <StarName name={name} isWhole={isOpen} />
        <TurnLines
          turn={described}
          stage={turn?.segment.stage}
          after={
            <StarMarks
              words={words}
              timeline={timeline}
              progress={progress}
              watchItem={watchItem}
            />
          }
        />
      </Opener>
      <AlertToggle
        name={name}
        watchItem={watchItem}
        turn={described}
        now={now}
        isOpen={isOpen}
        onPress={onToggle}
      />
    </Halves>
  );
}

function Unfetched({ watchItem, isOpen, onOpen, onToggle }) {
  const { t } = useWords();
  const now = useNow();
  const { complexId: id } = watchItem;
  return (
    <Halves>
      <Opener onPress={onOpen}>
        <Note>{t('watchlist.unknown', { id })}</Note>
      </Opener>
      <AlertToggle name={id} watchItem={watchItem} now={now} isOpen={isOpen} onPress={onToggle} />
    </Halves>
  );
}

/** A star that opens to its switches. One from another device has no `timeline` until it is fetched. */
export const WatchRow = memo(function WatchRow({
  complexId,
  timeline,
  isFirst,
  isLast,
  isOpen,
  onOpen,
  onToggle,
}) {
  const { t } = useWords();
  const act = useAct(complexId);
  const isChosen = useIsChosen(complexId);
  const watchItem = useSelector((state) => selectWatchItem(state, complexId));
  if (!watchItem) return null;
  const complex = timeline?.complex ?? { id: complexId, name: complexId };
  const Content = timeline ? Summary : Unfetched;

  const behind = () => (
    <Behind aria-hidden>
      <Icon name="trash-outline" color="onFill" />
      <Body $color="onFill" $bold>
        {t('watchlist.remove')}
      </Body>
    </Behind>
  );
  return (
    <PageColumn testID="watch-row" $above="none" $below="none">
      <Slice $isFirst={isFirst} $isLast={isLast}>
        {/* The switches stay outside it, so that dragging one never removes the star. */}
        <SwipeToRemove
          key={complexId}
          renderBehind={behind}
          onRemove={() => act({ type: 'unstar' })}
        >
          <Face $isChosen={isChosen}>
            <StarButton complex={complex} />
            <Content
              timeline={timeline}
              watchItem={watchItem}
              isOpen={isOpen}
              onOpen={() => onOpen(complexId)}
              onToggle={() => onToggle(complexId, !isOpen)}
            />
          </Face>
        </SwipeToRemove>
        {isOpen && <StarAlerts complex={complex} timeline={timeline} watchItem={watchItem} />}
      </Slice>
    </PageColumn>
  );
});
