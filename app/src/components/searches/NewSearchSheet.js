import { MAX_SEARCHES } from '@aptcal/core';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectProfile } from '../../store/profile';
import { selectPresentSearch, selectSearches } from '../../store/searches';
import { describeSearch } from '../../utils/filterNames';
import { ActionButton, Body, Note, Sheet, SwitchRow } from '../common';
import { FilterFields } from './FilterFields';
import { useSaveSearch } from './useSaveSearch';

/** Saves a search that starts from the present filters, and leaves those as they are. */
export function NewSearchSheet({ onClose }) {
  const words = useWords();
  const { t } = words;
  const [filters, setFilters] = useState(useSelector(selectPresentSearch));
  const hasProfile = useSelector(selectProfile) !== null;
  const isFull = useSelector(selectSearches).length >= MAX_SEARCHES;
  const { save } = useSaveSearch();
  const footer = (
    <>
      <Note $center $color={isFull ? 'danger' : 'body'} numberOfLines={3}>
        {isFull
          ? t('searches.outcome.full', { count: MAX_SEARCHES })
          : describeSearch(words, filters)}
      </Note>
      <ActionButton
        label={t('searches.save')}
        disabled={isFull}
        onPress={() => save(filters) && onClose()}
      />
    </>
  );
  return (
    <Sheet title={t('searches.title')} onClose={onClose} footer={footer}>
      <Body>{t('searches.addHelp')}</Body>
      {hasProfile && (
        <SwitchRow
          label={t('eligible.only')}
          value={filters.eligibleOnly}
          onChange={(eligibleOnly) => setFilters({ ...filters, eligibleOnly })}
        />
      )}
      <FilterFields filters={filters} onChange={setFilters} />
      <Note>{t('searches.unknownTold')}</Note>
    </Sheet>
  );
}
