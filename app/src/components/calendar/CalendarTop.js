import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { AlertBanners } from '../alerts/AlertBanners';
import { SegmentPicker, usePageStyles } from '../common';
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

const VIEWS = ['month', 'lines'];

/** Everything above the month or the lines. */
export function CalendarTop({ view, onChangeView }) {
  const { t } = useTranslation();
  const { column } = usePageStyles();
  const isWide = useWindowDimensions().width >= useTheme().wideScreen;
  return (
    <View>
      {!isWide && <HeaderEdge />}
      <View style={[column, { gap: 10, paddingBottom: 0 }, !isWide && { paddingTop: 4 }]}>
        <WonBanners />
        <YourNextTurn />
        <AlertBanners catchUpOnly />
        <ContentBanner />
        <FilterBar>
          <SegmentPicker
            options={VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
            value={view}
            onChange={onChangeView}
            style={{ flexGrow: 1, minWidth: 130 }}
          />
        </FilterBar>
      </View>
    </View>
  );
}
