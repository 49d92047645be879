import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ContentBanner } from '../../components/calendar/ContentBanner';
import { EmptyState, Note, Row } from '../../components/common';
import { NoticeList } from '../../components/searches/NoticeList';
import { SavedSearchesCard } from '../../components/searches/SavedSearchesCard';
import { TextButton } from '../../components/searches/TextButton';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { markNoticesSeen, selectFinds } from '../../store/searches';

/** All that the saved searches have found, for as long as it can be applied for. */
export function NewNoticesScreen() {
  const { t } = useWords();
  const dispatch = useDispatch();
  const now = useNow();
  const finds = useSelector((state) => selectFinds(state, now));
  const timelines = useMemo(() => finds.map(({ timeline }) => timeline), [finds]);
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title={t('searches.noNew')}
      text={t('searches.noNewHelp')}
    />
  );
  return (
    <NoticeList timelines={timelines} empty={empty}>
      <ContentBanner />
      {finds.length ? (
        <Row $spread $wrap $rowGap="none">
          <Note>{t('searches.starToFollow')}</Note>
          <TextButton
            label={t('searches.markAllSeen')}
            disabled={finds.every(({ isSeen }) => isSeen)}
            onPress={() => dispatch(markNoticesSeen(timelines.map(({ complex }) => complex.id)))}
          />
        </Row>
      ) : (
        <SavedSearchesCard />
      )}
    </NoticeList>
  );
}
