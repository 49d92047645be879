import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import {
  FILTER_CHOICES,
  filterToggled,
  filtersCleared,
  selectFilters,
} from '../../store/preferences';
import { ActionButton, Chip, ChipRow, Column, Row, Sheet, Strong } from '../common';
import { EligibleChip } from '../profile/EligibleChip';

const GROUPS = Object.keys(FILTER_CHOICES);
const NAME_KEYS = { housingTypes: 'schedule.housingType', supplyTypes: 'schedule.supplyType' };

const choiceName = (t, group, choice) =>
  NAME_KEYS[group] ? t(`${NAME_KEYS[group]}.${choice}`) : choice;

function FilterSheet({ onClose }) {
  const { t } = useWords();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const buttons = (
    <Row>
      <ActionButton
        kind="quiet"
        label={t('calendar.clearFilters')}
        onPress={() => dispatch(filtersCleared())}
      />
      <Column $grow>
        <ActionButton label={t('calendar.done')} onPress={onClose} />
      </Column>
    </Row>
  );
  return (
    <Sheet title={t('calendar.filters')} onClose={onClose} footer={buttons}>
      {GROUPS.map((group) => (
        <Column key={group} $gap="hair" role="group" aria-label={t(`calendar.group.${group}`)}>
          <Strong>{t(`calendar.group.${group}`)}</Strong>
          <ChipRow>
            {FILTER_CHOICES[group].map((choice) => (
              <Chip
                key={choice}
                label={choiceName(t, group, choice)}
                selected={filters[group].includes(choice)}
                onPress={() => dispatch(filterToggled({ group, choice }))}
              />
            ))}
          </ChipRow>
        </Column>
      ))}
    </Sheet>
  );
}

/** The filters that the calendar and the search share. Children go before them, in the same row. */
export function FilterBar({ children }) {
  const { t } = useWords();
  const filters = useSelector(selectFilters);
  const [isOpen, setOpen] = useState(false);
  const [first, ...more] = GROUPS.flatMap((group) =>
    filters[group].map((choice) => choiceName(t, group, choice)),
  );
  const summary = more.length ? `${first} +${more.length}` : first;
  return (
    <ChipRow>
      {children}
      <Chip
        role="button"
        icon="options-outline"
        label={summary ?? t('calendar.filters')}
        aria-label={summary && `${t('calendar.filters')}: ${summary}`}
        selected={Boolean(summary)}
        onPress={() => setOpen(true)}
      />
      <EligibleChip />
      {isOpen && <FilterSheet onClose={() => setOpen(false)} />}
    </ChipRow>
  );
}
