import { describeDuty, describeTiming, describeTurn, isPosting, ownTurnLabel } from '@aptcal/core';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useIsChosen } from '../../hooks/useOpenComplex';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useTurn } from '../../hooks/useTurn';
import { useWords } from '../../hooks/useWords';
import { selectWatchItem } from '../../store/watch';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { Body, Icon, LightButton, LightView, Note, SwipeToRemove } from '../common';
import { StarButton } from '../complex/StarButton';
import { TurnLines } from '../schedule/TurnLines';
import { AlertToggle } from './AlertToggle';
import { StarAlerts } from './StarAlerts';
import { StarMarks } from './StarMarks';
import { StarName } from './StarName';

const useStyles = themedStyles((theme) => {
  const { colors, space, radius, touchTarget } = theme;
  const face = { flexDirection: 'row', alignItems: 'flex-start' };
  return {
    row: pageColumn(theme),
    // A group's rows are separate cells of the list, which join up into one card.
    slice: {
      overflow: 'hidden',
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    behind: {
      width: 110,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.dangerFill,
    },
    face: { ...face, backgroundColor: colors.card },
    chosenFace: { ...face, backgroundColor: colors.chosen },
    // The countdown goes under the name where the two don't fit side by side.
    halves: { ...face, flex: 1, flexWrap: 'wrap', marginLeft: -space.xs },
    opener: {
      flexGrow: 1,
      flexShrink: 1,
      flexBasis: 120,
      minHeight: touchTarget,
      paddingVertical: space.md,
      paddingRight: space.xs,
    },
  };
});

function wordTurn(words, turn, { timeline, progress, terms }, now) {
  const described = describeTurn(words, turn, { timeline, progress, terms }, now);
  if (turn) described.label = ownTurnLabel(words, turn, { timeline, progress });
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
  const styles = useStyles();
  const words = useWords();
  const now = useNow();
  const { id, name } = timeline.complex;
  const progress = useProgress(id);
  const turn = useTurn(timeline, now);
  const terms = useTerms(id);
  const described = wordTurn(words, turn, { timeline, progress, terms }, now);
  return (
    <LightView style={styles.halves}>
      <LightButton style={styles.opener} onPress={onOpen}>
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
      </LightButton>
      <AlertToggle
        name={name}
        watchItem={watchItem}
        turn={described}
        now={now}
        isOpen={isOpen}
        onPress={onToggle}
      />
    </LightView>
  );
}

function Unfetched({ watchItem, isOpen, onOpen, onToggle }) {
  const styles = useStyles();
  const { t } = useWords();
  const now = useNow();
  const { complexId: id } = watchItem;
  return (
    <LightView style={styles.halves}>
      <LightButton style={styles.opener} onPress={onOpen}>
        <Note>{t('watchlist.unknown', { id })}</Note>
      </LightButton>
      <AlertToggle name={id} watchItem={watchItem} now={now} isOpen={isOpen} onPress={onToggle} />
    </LightView>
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
  const styles = useStyles();
  const { t } = useWords();
  const act = useAct(complexId);
  const isChosen = useIsChosen(complexId);
  const watchItem = useSelector((state) => selectWatchItem(state, complexId));
  if (!watchItem) return null;
  const complex = timeline?.complex ?? { id: complexId, name: complexId };
  const Content = timeline ? Summary : Unfetched;

  const behind = () => (
    <LightView aria-hidden style={styles.behind}>
      <Icon name="trash-outline" color="onFill" />
      <Body $color="onFill" $bold>
        {t('watchlist.remove')}
      </Body>
    </LightView>
  );
  return (
    <LightView testID="watch-row" style={styles.row}>
      <LightView style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
        {/* The switches stay outside it, so that dragging one never removes the star. */}
        <SwipeToRemove
          key={complexId}
          renderBehind={behind}
          onRemove={() => act({ type: 'unstar' })}
        >
          <LightView style={isChosen ? styles.chosenFace : styles.face}>
            <StarButton complex={complex} />
            <Content
              timeline={timeline}
              watchItem={watchItem}
              isOpen={isOpen}
              onOpen={() => onOpen(complexId)}
              onToggle={() => onToggle(complexId, !isOpen)}
            />
          </LightView>
        </SwipeToRemove>
        {isOpen && <StarAlerts complex={complex} timeline={timeline} watchItem={watchItem} />}
      </LightView>
    </LightView>
  );
});
