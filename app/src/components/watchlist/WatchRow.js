import { WATCH_EVENTS, isFinished } from '@aptcal/core';
import { memo, useRef } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTurn } from '../../hooks/useTurn';
import { useWords } from '../../hooks/useWords';
import { selectWatchItem } from '../../store/watch';
import { placeLabel } from '../../utils/placeLabel';
import { UpcomingAlerts } from '../alerts/UpcomingAlerts';
import {
  Body,
  Card,
  Column,
  Divider,
  Icon,
  Note,
  PageColumn,
  Pill,
  Row,
  Strong,
  SwitchRow,
  Touchable,
} from '../common';
import { StarButton } from '../complex/StarButton';
import { ClashCallout } from '../complex/StatusCallouts';
import { StatusFlags } from '../schedule/StatusFlags';
import { TurnSummary } from '../schedule/TurnSummary';

const Behind = styled.View(({ theme }) => ({
  width: 110,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: theme.radius.card,
  backgroundColor: theme.colors.dangerFill,
}));
const Opener = styled(Touchable)({ flex: 1 });
const Face = styled(Row)(({ theme }) => ({ backgroundColor: theme.colors.card }));
const SwitchCell = styled.View({ flexGrow: 1, flexBasis: 130 });

function Summary({ timeline, watchItem }) {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const { complex } = timeline;
  const progress = useProgress(complex.id);
  const turn = useTurn(timeline, now);
  return (
    <Column $gap="xs">
      <Strong>{complex.name}</Strong>
      <Row $wrap $gap="sm">
        <Note>{placeLabel(complex)}</Note>
        <StatusFlags words={words} timeline={timeline} />
        {progress.status && <Pill label={t(`complex.progress.status.${progress.status}`)} />}
        {watchItem.source === 'web' && <Pill tone="success" label={t('watchlist.fromWeb')} />}
      </Row>
      {!isFinished(progress) && (
        <TurnSummary words={words} timeline={timeline} progress={progress} turn={turn} now={now} />
      )}
    </Column>
  );
}

function EventSwitches({ name, watchItem: { complexId, enabledEvents } }) {
  const { t } = useWords();
  const act = useAct(complexId);
  return (
    <Row $wrap $gap="xxl" $rowGap="none">
      {WATCH_EVENTS.map((event) => (
        <SwitchCell key={event}>
          <SwitchRow
            label={t(`watchlist.event.${event}`)}
            spokenLabel={`${t(`watchlist.event.${event}`)}, ${name}`}
            value={enabledEvents.includes(event)}
            onChange={(isOn) => act({ type: 'switch', events: [event], isOn })}
          />
        </SwitchCell>
      ))}
    </Row>
  );
}

/** A star with its switches. `timeline` is missing until a star from another device has been fetched. */
export const WatchRow = memo(function WatchRow({ complexId, timeline, onOpen }) {
  const { t } = useWords();
  const act = useAct(complexId);
  const watchItem = useSelector((state) => selectWatchItem(state, complexId));
  const swipeable = useRef(null);
  if (!watchItem) return null;
  const complex = timeline?.complex ?? { id: complexId, name: complexId };

  function remove() {
    // The row stays if the user is asked first and says no.
    swipeable.current.reset();
    act({ type: 'unstar' });
  }
  const behind = () => (
    <Behind aria-hidden>
      <Icon name="trash-outline" size={24} color="onFill" />
      <Body $color="onFill" $bold>
        {t('watchlist.remove')}
      </Body>
    </Behind>
  );
  return (
    <PageColumn testID="watch-row" $above="none">
      <Card $gap="md">
        {/* The switches stay outside it, so that dragging one never removes the star. */}
        <ReanimatedSwipeable
          key={complexId}
          ref={swipeable}
          renderRightActions={behind}
          rightThreshold={90}
          onSwipeableOpen={remove}
        >
          <Face $top $gap="none">
            <Opener onPress={() => onOpen(complexId)}>
              {timeline ? (
                <Summary timeline={timeline} watchItem={watchItem} />
              ) : (
                <Body>{t('watchlist.unknown', { id: complexId })}</Body>
              )}
            </Opener>
            <StarButton complex={complex} />
          </Face>
        </ReanimatedSwipeable>
        <ClashCallout complex={complex} />
        <Divider />
        <EventSwitches name={complex.name} watchItem={watchItem} />
        <UpcomingAlerts compact complexId={complexId} />
      </Card>
    </PageColumn>
  );
});
