import { useCallback, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import styled from 'styled-components/native';
import { ChosenComplex, ShowBeside } from '../../hooks/useOpenComplex';
import { useWords } from '../../hooks/useWords';
import { selectTimeline } from '../../store/content';
import { themedStyles } from '../../theme/themedStyles';
import { percent } from '../../utils/barGeometry';
import { EmptyState, Icon, LightView, Touchable } from '../common';
import { paneParts } from './paneParts';
import { useIsWide } from './useIsWide';
import { usePaneKeys } from './usePaneKeys';

const LIST_SHARE = 0.42;

const useStyles = themedStyles(({ widestPage }) => ({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: widestPage,
    alignSelf: 'center',
  },
}));

const Pane = styled.View(({ theme }) => ({
  flex: 1,
  justifyContent: 'center',
  borderLeftWidth: 1,
  borderColor: theme.colors.border,
  outlineWidth: 0,
}));
// It sits on the dividing line, since the page has a bar of its own.
const Close = styled(Touchable)(({ theme: { touchTarget } }) => ({
  position: 'absolute',
  top: 0,
  left: -touchTarget / 2,
  zIndex: 1,
  width: touchTarget,
  height: touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
}));
const Disc = styled.View(({ theme: { colors, radius, space } }) => ({
  padding: space.xs,
  borderWidth: 1,
  borderColor: colors.rail,
  borderRadius: radius.pill,
  backgroundColor: colors.card,
}));

function ComplexPane({ timeline, onClose }) {
  const { t } = useWords();
  const { name } = timeline.complex;
  return (
    <Pane testID="complex-pane" role="region" aria-label={name} {...usePaneKeys(onClose)}>
      <Close aria-label={t('calendar.closeComplex')} onPress={onClose}>
        <Disc>
          <Icon name="close" size={14} color="strong" />
        </Disc>
      </Close>
      <paneParts.ComplexDetail embedded timeline={timeline} />
    </Pane>
  );
}

/**
 * On a wide screen, whatever its children open with `useOpenComplex` stands beside them. They take
 * `listShare` of the width, or with `fillsUntilChosen` all of it until a complex is opened.
 */
export function ListBesideComplex({ listShare = LIST_SHARE, fillsUntilChosen, children }) {
  const styles = useStyles();
  const { t } = useWords();
  const store = useStore();
  const isWide = useIsWide();
  const [chosenId, choose] = useState(null);
  const timeline = useSelector((state) =>
    isWide && chosenId ? selectTimeline(state, chosenId) : undefined,
  );
  // A complex that has not been fetched opens on its own screen, which fetches it.
  const show = useCallback(
    (id) => {
      const isKnown = Boolean(selectTimeline(store.getState(), id));
      if (isKnown) choose(id);
      return isKnown;
    },
    [store],
  );
  const isSplit = Boolean(timeline) || (isWide && !fillsUntilChosen);
  return (
    <LightView style={styles.columns}>
      <LightView style={{ width: percent(isSplit ? listShare : 1) }}>
        <ShowBeside value={isWide ? show : null}>
          <ChosenComplex value={timeline?.complex.id ?? null}>{children}</ChosenComplex>
        </ShowBeside>
      </LightView>
      {timeline && (
        <ComplexPane key={timeline.complex.id} timeline={timeline} onClose={() => choose(null)} />
      )}
      {isSplit && !timeline && (
        <Pane>
          <EmptyState icon="business-outline" title={t('calendar.chooseComplex')} />
        </Pane>
      )}
    </LightView>
  );
}
