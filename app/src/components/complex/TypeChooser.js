import { shortTypeName } from '@aptcal/core';
import { useState } from 'react';
import styled from 'styled-components/native';
import { useWords } from '../../hooks/useWords';
import { Chip, ChipRow, Sheet } from '../common';
import { UnitTypeTable, areasText } from './UnitTypeTable';

// The table's rows reach into the padding of what holds them.
const Padded = styled.View(({ theme }) => ({ padding: `0 ${theme.space.md}px` }));

/** Names the chosen type, on a tab that has no table, and opens the table to change it. */
export function TypeChooser({ onChoose, ...table }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const { unitTypes, unitType } = table;
  if (unitTypes.length < 2) return null;
  function choose(type) {
    setOpen(false);
    onChoose(type);
  }
  return (
    <ChipRow>
      <Chip
        role="button"
        icon="swap-vertical"
        label={t('complex.types.chosen', {
          name: shortTypeName(unitType),
          areas: areasText(t, unitType),
        })}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('complex.types.choose')} onClose={() => setOpen(false)}>
          <Padded>
            <UnitTypeTable {...table} onChoose={choose} />
          </Padded>
        </Sheet>
      )}
    </ChipRow>
  );
}
