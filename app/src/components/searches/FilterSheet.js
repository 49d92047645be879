import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { filtersChanged, filtersCleared, selectFilters } from '../../store/preferences';
import { ActionButton, Column, Row, SegmentPicker, Sheet } from '../common';
import { FilterFields } from './FilterFields';
import { TellMeButton } from './TellMeButton';

export function FilterSheet({ onClose }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const change = (changed) => dispatch(filtersChanged(changed));
  const buttons = (
    <>
      <TellMeButton as={ActionButton} kind="outlined" onSaved={onClose} />
      <Row>
        <Column $grow>
          <ActionButton
            kind="quiet"
            label={t('searches.clear')}
            onPress={() => dispatch(filtersCleared())}
          />
        </Column>
        <Column $grow>
          <ActionButton label={t('searches.done')} onPress={onClose} />
        </Column>
      </Row>
    </>
  );
  return (
    <Sheet title={t('searches.filters')} onClose={onClose} footer={buttons}>
      <SegmentPicker
        options={[
          { value: false, label: t('searches.all') },
          { value: true, label: t('searches.openNow') },
        ]}
        value={filters.openNow}
        onChange={(openNow) => change({ openNow })}
      />
      <FilterFields filters={filters} onChange={change} />
    </Sheet>
  );
}
