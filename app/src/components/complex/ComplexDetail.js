import { unitTypeKey, usualUnitType, wasChosen } from '@aptcal/core';
import { memo, useEffect, useRef, useState } from 'react';
import styled from 'styled-components/native';
import { useDetails } from '../../hooks/useDetails';
import { useNow } from '../../hooks/useNow';
import { useProgress } from '../../hooks/useProgress';
import { useTerms } from '../../hooks/useTerms';
import { useTurn } from '../../hooks/useTurn';
import { useWords } from '../../hooks/useWords';
import '../../i18n/later';
import { ContentBanner } from '../calendar/ContentBanner';
import { Column, Fill, Heading, Row } from '../common';
import { ActionBar } from './ActionBar';
import { CostTab, EligibilityTab, SummaryTab } from './DetailTabs';
import { HeaderActions } from './HeaderActions';
import { OfferHeader } from './OfferHeader';
import { ResultHeader } from './ResultHeader';
import { ScheduleTab } from './ScheduleTab';
import { SourceFooter } from './SourceFooter';
import { StatusCallouts } from './StatusCallouts';
import { TabbedPage } from './TabbedPage';

/** By the name that a link gives as `?tab=`. */
const TABS = new Map([
  ['schedule', ScheduleTab],
  ['cost', CostTab],
  ['eligibility', EligibilityTab],
  ['summary', SummaryTab],
]);

const TopBar = styled(Row)(({ theme }) => ({
  paddingLeft: theme.gutter,
  backgroundColor: theme.colors.card,
}));

/** The type that the tabs are about: the one chosen here, the user's own, or the commonest. */
function useTypeChoice(terms, progress) {
  const [key, setKey] = useState(null);
  const unitTypes = terms?.unitTypes ?? [];
  return {
    unitTypes,
    unitType:
      unitTypes.find((type) => unitTypeKey(type) === key) ??
      unitTypes.find(({ name }) => name === progress.unitType) ??
      usualUnitType(unitTypes),
    onChoose: (type) => setKey(unitTypeKey(type)),
  };
}

/**
 * A complex's page. Under a route, that keeps the `tab` and shows the name once `onNameHidden` says
 * so. `embedded` beside a list, it does both itself.
 */
export const ComplexDetail = memo(function ComplexDetail({
  timeline,
  embedded,
  tab: linkedTab,
  onTabChange,
  onNameHidden,
}) {
  const { t } = useWords();
  const { complex } = timeline;
  const now = useNow();
  const progress = useProgress(complex.id);
  const turn = useTurn(timeline, now);
  const { details, status } = useDetails(complex);
  const terms = useTerms(complex.id);
  const choice = useTypeChoice(terms, progress);
  const page = useRef(null);
  const [ownTab, setOwnTab] = useState(null);
  const [isPastTitle, setPastTitle] = useState(false);

  const wanted = onTabChange ? linkedTab : ownTab;
  const tab = TABS.has(wanted) ? wanted : 'schedule';
  const showTab = onTabChange ?? setOwnTab;
  const Panel = TABS.get(tab);
  const isChosen = wasChosen(progress);
  const isNameHidden = isPastTitle || isChosen;
  const state = { timeline, terms, progress, turn, now };

  useEffect(() => void onNameHidden?.(isNameHidden), [onNameHidden, isNameHidden]);

  // What to do next moves to the top with such an answer, and the user goes with it.
  useEffect(() => {
    if (isChosen) page.current.scrollToTop();
  }, [isChosen, progress.status]);

  const header = (
    <>
      <StatusCallouts timeline={timeline} />
      {isChosen && <ResultHeader {...state} />}
      <ContentBanner />
      {!isChosen && (
        <OfferHeader
          timeline={timeline}
          terms={terms}
          isLoading={!terms && !details && !['offline', 'failed'].includes(status.request)}
        />
      )}
    </>
  );
  return (
    <Fill>
      {embedded && (
        <TopBar $gap="none">
          <Column $grow>
            {isNameHidden && <Heading numberOfLines={1}>{complex.name}</Heading>}
          </Column>
          <HeaderActions complex={complex} />
        </TopBar>
      )}
      <TabbedPage
        ref={page}
        header={header}
        tabs={Array.from(TABS.keys(), (name) => ({ name, label: t(`complex.tab.${name}`) }))}
        tab={tab}
        onTabChange={showTab}
        onPastTitle={setPastTitle}
        footer={<ActionBar {...state} embedded={embedded} />}
      >
        <Panel {...state} details={details} status={status} choice={choice} onTabChange={showTab} />
        <SourceFooter complex={complex} />
      </TabbedPage>
    </Fill>
  );
});
