import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { CALENDAR_VIEWS, selectCalendarView, settingsChanged } from '../../store/preferences';
import { pageColumn } from '../../theme/pageColumn';
import { themedStyles } from '../../theme/themedStyles';
import { LossCallouts } from '../acts/LossCallouts';
import { AlertBanners } from '../alerts/AlertBanners';
import { NewsCallouts } from '../alerts/NewsCallouts';
import { LightView, SegmentPicker } from '../common';
import { WonBanners } from '../complex/WonBanners';
import { ContentBanner } from './ContentBanner';
import { FilterBar } from './FilterBar';
import { useIsWide } from './useIsWide';
import { YourNextTurn } from './YourNextTurn';

const useStyles = themedStyles((theme) => ({
  // Carries the header's colour on behind the first card, which so overlaps its lower edge.
  headerEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 30,
    backgroundColor: theme.colors.primaryFill,
  },
  column: { ...pageColumn(theme), gap: theme.space.md },
  belowHeader: { paddingTop: theme.gutter },
  viewPicker: { flexGrow: 1, minWidth: 120, maxWidth: 240 },
}));

/** Everything above the month or the lines. */
export function CalendarTop() {
  const styles = useStyles();
  const { t } = useWords();
  const dispatch = useDispatch();
  const view = useSelector(selectCalendarView);
  const isWide = useIsWide();
  return (
    <LightView>
      {!isWide && <LightView style={styles.headerEdge} />}
      <LightView style={[styles.column, isWide && styles.belowHeader]}>
        <YourNextTurn />
        <WonBanners />
        <NewsCallouts />
        <LossCallouts />
        <AlertBanners catchUpOnly />
        <ContentBanner />
        <FilterBar>
          <SegmentPicker
            style={styles.viewPicker}
            options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
            value={view}
            onChange={(calendarView) => dispatch(settingsChanged({ calendarView }))}
          />
        </FilterBar>
      </LightView>
    </LightView>
  );
}
