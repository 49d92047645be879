import { SORT_ORDERS } from '@aptcal/core';
import { useWindowDimensions } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { Chip, ChipRow, SegmentPicker } from '../common';

/** Below this width, at the usual size of text, four segments would cut their words. */
const FITS_SEGMENTS = 320;

export function SortPicker({ value, onChange }) {
  const { t } = useWords();
  const { width, fontScale } = useWindowDimensions();
  const options = SORT_ORDERS.map((order) => ({
    value: order,
    label: t(`searches.sort.${order}`),
  }));
  if (width / fontScale >= FITS_SEGMENTS) {
    return <SegmentPicker options={options} value={value} onChange={onChange} />;
  }
  return (
    <ChipRow role="radiogroup">
      {options.map(({ value: order, label }) => (
        <Chip
          key={order}
          role="radio"
          label={label}
          selected={order === value}
          onPress={() => onChange(order)}
        />
      ))}
    </ChipRow>
  );
}
