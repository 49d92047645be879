import { View, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { LossCallouts } from '../acts/LossCallouts';
import { AlertBanners } from '../alerts/AlertBanners';
import { NewsCallouts } from '../alerts/NewsCallouts';
import { PageColumn, SegmentPicker } from '../common';
import { WonBanners } from '../complex/WonBanners';
import { ContentBanner } from './ContentBanner';
import { FilterBar } from './FilterBar';
import { YourNextTurn } from './YourNextTurn';

/** Carries the header's colour on behind the first card, which so overlaps its lower edge. */
const HeaderEdge = styled.View(({ theme }) => ({
  position: 'absolute',
  left: 0,
  right: 0,
  height: 30,
  backgroundColor: theme.colors.primaryFill,
}));

const ViewPicker = styled(SegmentPicker)({ flexGrow: 1, minWidth: 130 });

const VIEWS = ['month', 'lines'];

/** Everything above the month or the lines. */
export function CalendarTop({ view, onChangeView }) {
  const { t } = useWords();
  const isWide = useWindowDimensions().width >= useTheme().wideScreen;
  return (
    <View>
      {!isWide && <HeaderEdge />}
      <PageColumn $gap="lg" $above={isWide ? undefined : 'xs'} $below="none">
        <YourNextTurn />
        <WonBanners />
        <NewsCallouts />
        <LossCallouts />
        <AlertBanners catchUpOnly />
        <ContentBanner />
        <FilterBar>
          <ViewPicker
            options={VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
            value={view}
            onChange={onChangeView}
          />
        </FilterBar>
      </PageColumn>
    </View>
  );
}
