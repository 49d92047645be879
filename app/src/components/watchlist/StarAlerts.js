import { WATCH_EVENTS } from '@aptcal/core';
import styled from 'styled-components/native';
import { useAct } from '../../hooks/useAct';
import { useWords } from '../../hooks/useWords';
import { UpcomingAlerts } from '../alerts/UpcomingAlerts';
import { Column, Row, SwitchRow } from '../common';
import { ClashCallout } from '../complex/StatusCallouts';
import { OfferFacts } from '../schedule/OfferFacts';
import { WinConflictCallout } from '../winner/WinConflictCallout';

const Drawer = styled(Column).attrs({ $gap: 'sm' })(({ theme }) => ({
  padding: `0 ${theme.gutter}px ${theme.space.lg}px`,
}));
const SwitchCell = styled.View({ flexGrow: 1, flexBasis: '40%', minWidth: 125 });

/** What a row opens to: its four switches, and the alerts that they give. */
export function StarAlerts({ complex, timeline, watchItem: { complexId, enabledEvents } }) {
  const words = useWords();
  const { t } = words;
  const act = useAct(complexId);
  return (
    <Drawer>
      {timeline && <OfferFacts words={words} timeline={timeline} />}
      <ClashCallout complex={complex} />
      <WinConflictCallout complex={complex} />
      <Row $wrap $gap="xxl" $rowGap="none">
        {WATCH_EVENTS.map((event) => (
          <SwitchCell key={event}>
            <SwitchRow
              label={t(`watchlist.event.${event}`)}
              spokenLabel={`${t(`watchlist.event.${event}`)}, ${complex.name}`}
              value={enabledEvents.includes(event)}
              onChange={(isOn) => act({ type: 'switch', events: [event], isOn })}
            />
          </SwitchCell>
        ))}
      </Row>
      <UpcomingAlerts compact complexId={complexId} />
    </Drawer>
  );
}
