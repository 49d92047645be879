import { ComplexIdField, wasChosen } from '@aptcal/core';
import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import * as v from 'valibot';
import { NotLoaded } from '../../components/calendar/NotLoaded';
import { ActionButton, EmptyState } from '../../components/common';
import { ComplexDetail } from '../../components/complex/ComplexDetail';
import { HeaderActions } from '../../components/complex/HeaderActions';
import { HeaderName } from '../../components/complex/HeaderName';
import { useAct } from '../../hooks/useAct';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { lookUpComplex, selectTimeline, selectLookupState } from '../../store/content';

export function ComplexScreen({ navigation, route: { params } }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const timeline = useSelector((state) => selectTimeline(state, params.id));
  const lookup = useSelector((state) => selectLookupState(state, params.id));
  const complex = timeline?.complex;
  const act = useAct(complex?.id);
  // A winner's page starts without its name, and the header is then set up only once.
  const isChosen = wasChosen(useProgress(complex?.id));
  const [isNameHidden, setNameHidden] = useState(isChosen);
  const showTab = useCallback((tab) => navigation.setParams({ tab }), [navigation]);
  const shouldLookUp = !timeline && v.is(ComplexIdField, params.id);

  useEffect(() => {
    if (shouldLookUp) dispatch(lookUpComplex(params.id));
  }, [dispatch, params.id, shouldLookUp]);

  useLayoutEffect(() => {
    if (!complex) return;
    navigation.setOptions({
      title: complex.name,
      headerShadowVisible: false,
      headerTitle: () => isNameHidden && <HeaderName name={complex.name} />,
      headerRight: () => <HeaderActions complex={complex} />,
    });
  }, [navigation, complex, isNameHidden]);

  // The web companion hands a complex over with `?star=1`.
  const takeHandover = useEffectEvent(() => {
    navigation.setParams({ star: undefined });
    act({ type: 'star' });
  });
  useEffect(() => {
    if (complex && params.star) takeHandover();
  }, [complex, params.star]);

  if (timeline) {
    return (
      <ComplexDetail
        key={complex.id}
        timeline={timeline}
        tab={params.tab}
        onTabChange={showTab}
        onNameHidden={setNameHidden}
      />
    );
  }
  if (lookup === 'failed') return <NotLoaded onRetry={() => dispatch(lookUpComplex(params.id))} />;
  if (shouldLookUp && lookup !== 'loaded') return <EmptyState busy title={t('common.loading')} />;
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('complex.notFound')}
      text={t('complex.notFoundHelp')}
    >
      <ActionButton
        kind="outlined"
        label={t('common.screens.Search')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Search' })}
      />
    </EmptyState>
  );
}
