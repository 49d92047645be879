import { WATCH_EVENTS } from '@aptcal/core';
import { useNavigation } from '@react-navigation/native';
import { shallowEqual, useSelector } from 'react-redux';
import { useAct } from '../../hooks/useAct';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { selectSilencers } from '../../store/alerts';
import { ActionButton, Body, Row } from '../common';

const CURES = {
  answer: { type: 'takeBack' },
  starSwitch: { type: 'switch', events: WATCH_EVENTS, isOn: true },
  globalSwitch: { type: 'settings', change: { dayBeforeOn: true, atEndOn: true } },
};

/** One thing that holds alerts back, with its cure. */
export function Silencer({ cause, complexId }) {
  const { t } = useWords();
  const act = useAct(complexId);
  const navigation = useNavigation();
  return (
    <Row testID="silencer" $spread>
      <Body $tone="warning">{t(`alerts.silencer.${cause}.text`)}</Body>
      <ActionButton
        kind="quiet"
        label={t(`alerts.silencer.${cause}.cure`)}
        onPress={() => (CURES[cause] ? act(CURES[cause]) : navigation.navigate('AlertCheckup'))}
      />
    </Row>
  );
}

export function Silencers({ complexId }) {
  const now = useNow();
  return useSelector((state) => selectSilencers(state, complexId, now), shallowEqual).map(
    (cause) => <Silencer key={cause} cause={cause} complexId={complexId} />,
  );
}
