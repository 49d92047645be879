import { NavigationRouteContext } from '@react-navigation/native';
import { use } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  selectFreshness,
  selectLastUpdated,
  selectListing,
  selectStaleSources,
  selectTimelines,
} from '../../store/content';
import { appWoke } from '../../store/events';
import { Callout, Note, Pill, Row, Strip } from '../common';
import { StorageBanner } from './StorageBanner';

const selectIsSample = (state) => selectTimelines(state).some(({ complex }) => complex.sample);

function useRouteComplex() {
  const id = use(NavigationRouteContext)?.params?.id;
  return useSelector((state) => (id ? selectListing(state, id)?.complex : undefined));
}

/** The backend cannot be reached, or it can and its source cannot. */
function AgeStrip({ complex }) {
  const { t, format } = useWords();
  const dispatch = useDispatch();
  const { problem, updatedAt: cachedAt } = useSelector(selectFreshness);
  const updatedAt = useSelector((state) => selectLastUpdated(state, complex));
  const stale = useSelector((state) => selectStaleSources(state, complex), shallowEqual);
  const title = updatedAt
    ? t('calendar.lastUpdated', { when: format.instant(updatedAt) })
    : t('common.stale.title');

  if (problem && problem !== 'tooOld' && cachedAt) {
    return (
      <Strip
        tone="warning"
        icon="cloud-offline-outline"
        endIcon="refresh"
        title={title}
        text={t(`calendar.problem.${problem}`)}
        onPress={() => dispatch(appWoke('retry'))}
      />
    );
  }
  if (!stale.length) return null;
  const sources = stale.map((name) => t([`common.stale.sources.${name}`, 'common.stale.other']));
  return (
    <Strip
      testID="stale-source"
      tone="warning"
      icon="time-outline"
      title={title}
      text={t('common.stale.text', { sources: sources.join(', ') })}
    />
  );
}

/**
 * Says when what is on screen is old, invented, or not being saved. Given a `complex`, or on a route
 * whose `id` is one, it speaks of that complex's source alone.
 */
export function ContentBanner({ complex }) {
  const { t } = useWords();
  const routeComplex = useRouteComplex();
  const isTooOld = useSelector((state) => selectFreshness(state).problem === 'tooOld');
  const isSample = useSelector(selectIsSample);
  return (
    <>
      <StorageBanner />
      {isTooOld && (
        <Callout
          role="alert"
          tone="danger"
          title={t('calendar.tooOld')}
          text={t('calendar.tooOldHelp')}
        />
      )}
      <AgeStrip complex={complex ?? routeComplex} />
      {isSample && (
        <Row>
          <Pill tone="warning" label={t('calendar.sample')} />
          <Note>{t('calendar.sampleNote')}</Note>
        </Row>
      )}
    </>
  );
}
