import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { CALENDAR_VIEWS, selectCalendarView, settingsChanged } from '../../store/preferences';
import { LossCallouts } from '../acts/LossCallouts';
import { AlertBanners } from '../alerts/AlertBanners';
import { NewsCallouts } from '../alerts/NewsCallouts';
import { PageColumn, SegmentPicker } from '../common';
import { WonBanners } from '../complex/WonBanners';
import { ContentBanner } from './ContentBanner';
import { FilterBar } from './FilterBar';
import { useIsWide } from './useIsWide';
import { YourNextTurn } from './YourNextTurn';

/** Carries the header's colour on behind the first card, which so overlaps its lower edge. */
const HeaderEdge = styled.View(({ theme }) => ({
  position: 'absolute',
  left: 0,
  right: 0,
  height: 30,
  backgroundColor: theme.colors.primaryFill,
}));

const ViewPicker = styled(SegmentPicker)({ flexGrow: 1, minWidth: 120, maxWidth: 240 });

/** Everything above the month or the lines. */
export function CalendarTop() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const view = useSelector(selectCalendarView);
  const isWide = useIsWide();
  return (
    <View>
      {!isWide && <HeaderEdge />}
      <PageColumn $gap="md" $above={isWide ? undefined : 'none'} $below="none">
        <YourNextTurn />
        <WonBanners />
        <NewsCallouts />
        <LossCallouts />
        <AlertBanners catchUpOnly />
        <ContentBanner />
        <FilterBar>
          <ViewPicker
            options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
            value={view}
            onChange={(calendarView) => dispatch(settingsChanged({ calendarView }))}
          />
        </FilterBar>
      </PageColumn>
    </View>
  );
}
