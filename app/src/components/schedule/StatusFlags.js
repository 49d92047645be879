import { statusFlags } from '@aptcal/core';
import { Pill } from '../common';

/** For a list's row: that its times were corrected, withdrawn or could not be updated. */
export const StatusFlags = ({ words, timeline }) =>
  statusFlags(timeline).map((flag) => (
    <Pill
      key={flag}
      tone={flag === 'cancelled' ? 'danger' : 'warning'}
      label={words.t(`schedule.flag.${flag}`)}
    />
  ));
