import { describeAlert, groupedBy, kstIso, onePerTopic } from '@aptcal/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import {
  markAlertsSeen,
  selectArmedInstants,
  selectComplexPlan,
  selectIsPermissionMissing,
  selectStars,
} from '../../store/alerts';
import { ActionButton, Body, Card, Column, Heading, Icon, Note, Row } from '../common';
import { Silencers } from './Silencers';

const FOLDED = { compact: 2, card: 4 };

// The text goes under its time where the two don't fit side by side.
const Time = styled(Body).attrs({ $bold: true, $color: 'strong' })({ minWidth: 128 });
const Lines = styled.View({ flexGrow: 1, flexShrink: 1, flexBasis: 180 });

function AlertRow({ at, alerts, star, isSet }) {
  const words = useWords();
  return (
    <Row $wrap $top $gap="xl" $rowGap="none" testID="upcoming-alert">
      <Time>{words.format.instant(at)}</Time>
      <Lines>
        {onePerTopic(alerts).map((alert) => (
          <Body key={alert.id}>
            {describeAlert(words, alert, star, { asOf: at, style: 'brief' }).line}
          </Body>
        ))}
        {!isSet && <Note>{words.t('alerts.upcoming.notYet')}</Note>}
      </Lines>
    </Row>
  );
}

function Tally({ count, set }) {
  const { t } = useWords();
  const isOff = useSelector(selectIsPermissionMissing);
  const isWell = !isOff && set === count;
  const tone = isWell ? 'success' : 'warning';
  return (
    <Row $gap="xs">
      <Icon name={isWell ? 'checkmark-circle' : 'alert-circle-outline'} size={16} tone={tone} />
      <Note $tone={tone}>
        {t(`alerts.upcoming.${isOff ? 'off' : isWell ? 'set' : 'someSet'}`, { count, set })}
      </Note>
    </Row>
  );
}

/** A complex's own page shows its deadlines, so opening it counts as seeing its alerts. */
function SeenOnFocus({ complexId }) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      const markSeen = () => dispatch(markAlertsSeen([complexId]));
      markSeen();
      const returns = AppState.addEventListener('change', (to) => to === 'active' && markSeen());
      return () => returns.remove();
    }, [dispatch, complexId]),
  );
  return null;
}

/** A star's alerts to come, with their exact times. `compact` is for inside another card. */
export function UpcomingAlerts({ complexId, compact = false }) {
  const { t } = useWords();
  const present = kstIso(useNow());
  const plan = useSelector((state) => selectComplexPlan(state, complexId));
  const star = useSelector((state) => selectStars(state).get(complexId));
  const armed = useSelector(selectArmedInstants);
  // By id, because a list hands this row on to another complex as it scrolls.
  const [unfoldedId, setUnfoldedId] = useState(null);
  if (!star) return null;

  const coming = plan.filter(({ fireAt }) => fireAt > present);
  const rows = Array.from(
    groupedBy(coming, ({ fireAt }) => Date.parse(fireAt)),
    ([at, alerts]) => ({ at, alerts, isSet: armed.has(at) }),
  );
  const foldedCount = FOLDED[compact ? 'compact' : 'card'];
  const isUnfolded = unfoldedId === complexId;
  const Frame = compact ? Column : Card;
  const Name = compact ? Note : Heading;
  return (
    <Frame testID="upcoming-alerts" $gap="md">
      {!compact && <SeenOnFocus complexId={complexId} />}
      <Row $spread $wrap>
        <Name>{t('alerts.upcoming.title')}</Name>
        {rows.length > 0 && (
          <Tally count={rows.length} set={rows.filter(({ isSet }) => isSet).length} />
        )}
      </Row>
      <Silencers complexId={complexId} />
      {!rows.length && <Body>{t('alerts.upcoming.none')}</Body>}
      {(isUnfolded ? rows : rows.slice(0, foldedCount)).map((row) => (
        <AlertRow key={row.at} star={star} {...row} />
      ))}
      {rows.length > foldedCount && (
        <ActionButton
          kind="quiet"
          aria-expanded={isUnfolded}
          label={t(`alerts.upcoming.${isUnfolded ? 'fewer' : 'more'}`, {
            count: rows.length - foldedCount,
          })}
          onPress={() => setUnfoldedId(isUnfolded ? null : complexId)}
        />
      )}
    </Frame>
  );
}
