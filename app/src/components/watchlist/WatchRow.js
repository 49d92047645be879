import { WATCH_EVENTS } from '@aptcal/core';
import { memo } from 'react';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDispatch, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useStar } from '../../hooks/useStar';
import { useFindTurn } from '../../hooks/useFindTurn';
import { useWords } from '../../hooks/useWords';
import { selectProgress } from '../../store/preferences';
import { setEnabledEvents } from '../../store/watch';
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
import { StatusCallouts } from '../complex/StatusCallouts';
import { StarButton } from '../complex/StarButton';
import { TurnSummary } from '../schedule/TurnSummary';

const Behind = styled.View(({ theme }) => ({
  width: 110,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: theme.radius.card,
  backgroundColor: theme.colors.dangerFill,
}));
const Opener = styled(Touchable)({ flex: 1 });
const CornerStar = styled(StarButton)({ margin: '-10px -10px -10px 0' });
const SwitchCell = styled.View({ flexGrow: 1, flexBasis: 130 });

function Summary({ timeline, watchItem }) {
  const words = useWords();
  const { t } = words;
  const now = useNow();
  const { complex } = timeline;
  const { status } = useSelector((state) => selectProgress(state, complex.id));
  const turn = useFindTurn()(timeline, now);
  return (
    <Column $gap="xs">
      <Strong>{complex.name}</Strong>
      <Row $wrap $gap="sm">
        <Note>{placeLabel(complex)}</Note>
        {status && <Pill label={t(`complex.progress.status.${status}`)} />}
        {watchItem.source === 'web' && <Pill tone="success" label={t('watchlist.fromWeb')} />}
      </Row>
      {(turn || !status) && <TurnSummary words={words} timeline={timeline} turn={turn} now={now} />}
    </Column>
  );
}

function EventSwitches({ watchItem: { complexId, enabledEvents } }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  function set(event, isOn) {
    const events = WATCH_EVENTS.filter((other) =>
      other === event ? isOn : enabledEvents.includes(other),
    );
    dispatch(setEnabledEvents({ complexId, enabledEvents: events }));
  }
  return (
    <Row $wrap $gap="xxl" $rowGap="none">
      {WATCH_EVENTS.map((event) => (
        <SwitchCell key={event}>
          <SwitchRow
            label={t(`watchlist.event.${event}`)}
            value={enabledEvents.includes(event)}
            onChange={(isOn) => set(event, isOn)}
          />
        </SwitchCell>
      ))}
    </Row>
  );
}

/** A star with its switches. `timeline` is missing until a star from another device has been fetched. */
export const WatchRow = memo(function WatchRow({ watchItem, timeline, onOpen }) {
  const { t } = useWords();
  const { complexId } = watchItem;
  const { unstar } = useStar(complexId);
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
      <ReanimatedSwipeable
        key={complexId}
        renderRightActions={behind}
        rightThreshold={90}
        onSwipeableOpen={unstar}
      >
        <Card $gap="md">
          <Row $top $gap="none">
            <Opener onPress={() => onOpen(complexId)}>
              {timeline ? (
                <Summary timeline={timeline} watchItem={watchItem} />
              ) : (
                <Body>{t('watchlist.unknown', { id: complexId })}</Body>
              )}
            </Opener>
            <CornerStar complex={timeline?.complex ?? { id: complexId, name: complexId }} />
          </Row>
          {timeline && <StatusCallouts timeline={timeline} />}
          <Divider />
          <EventSwitches watchItem={watchItem} />
          <UpcomingAlerts compact complexId={complexId} />
        </Card>
      </ReanimatedSwipeable>
    </PageColumn>
  );
});
