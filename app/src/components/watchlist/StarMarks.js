import { useSelector } from 'react-redux';
import { useToday } from '../../hooks/useNow';
import { selectStars } from '../../store/alerts';
import { selectUserId } from '../../store/watch';
import { Pill } from '../common';
import { StatusFlags } from '../schedule/StatusFlags';

function answerLabel(t, { status, reserveNumber }) {
  return status === 'reserve' && reserveNumber
    ? t('watchlist.reserveNumber', { number: reserveNumber })
    : t(`acts.answer.${status}`);
}

/** What sets a star apart: the user's answer, its status, a shared winner day, a win elsewhere, and its source. */
export function StarMarks({ words, timeline, progress, watchItem }) {
  const { t } = words;
  const today = useToday();
  const clashDay = useSelector((state) => selectStars(state).get(timeline.complex.id)?.clash?.day);
  const isHarmed = useSelector((state) =>
    Boolean(selectStars(state).get(timeline.complex.id)?.conflict),
  );
  // A guest's stars all come from this device.
  const isFromWeb = useSelector(selectUserId) !== null && watchItem.source === 'web';
  return (
    <>
      {progress.status && <Pill label={answerLabel(t, progress)} />}
      <StatusFlags words={words} timeline={timeline} />
      {clashDay > today && <Pill tone="warning" label={t('watchlist.clash')} />}
      {isHarmed && <Pill tone="danger" label={t('watchlist.conflict')} />}
      {isFromWeb && <Pill tone="success" label={t('watchlist.fromWeb')} />}
    </>
  );
}
