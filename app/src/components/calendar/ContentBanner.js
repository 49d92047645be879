import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectTimelines, selectFreshness } from '../../store/content';
import { appWoke } from '../../store/events';
import { Callout, Note, Pill, Row, Touchable } from '../common';
import { StorageBanner } from './StorageBanner';

const selectIsSample = (state) => selectTimelines(state).some(({ complex }) => complex.sample);

/** Says when what is on screen is old, invented, or not being saved. */
export function ContentBanner() {
  const { t, format } = useWords();
  const dispatch = useDispatch();
  const { problem, updatedAt } = useSelector(selectFreshness);
  const isSample = useSelector(selectIsSample);
  return (
    <>
      <StorageBanner />
      {problem === 'tooOld' && (
        <Callout
          role="alert"
          tone="danger"
          title={t('calendar.tooOld')}
          text={t('calendar.tooOldHelp')}
        />
      )}
      {problem && problem !== 'tooOld' && updatedAt && (
        <Touchable onPress={() => dispatch(appWoke('retry'))}>
          <Callout
            tone="warning"
            icon="cloud-offline-outline"
            title={t('calendar.lastUpdated', { when: format.instant(updatedAt) })}
            text={t(`calendar.problem.${problem}`)}
          />
        </Touchable>
      )}
      {isSample && (
        <Row>
          <Pill tone="warning" label={t('calendar.sample')} />
          <Note>{t('calendar.sampleNote')}</Note>
        </Row>
      )}
    </>
  );
}
