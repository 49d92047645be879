import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import { mergeEdit } from './mergeEdit';
import { storedPart } from './storedFormat';

/**
 * Notes each edit of a slice until it is saved, so that it can be made again on what another tab
 * saved first. A `replayed` slice runs its actions again, and any other has its values merged.
 */
export function trackUnsavedEdits(reducer, format) {
  const edits = [];
  const stored = (state) => storedPart(format, state);

  function redo(state, { action, before, after }) {
    if (format.replayed) return reducer(state, action);
    const merged = mergeEdit(stored(before), stored(after), stored(state));
    // Two edits that are each valid may not be so together, and a row like that would not load.
    return v.is(format.schema, merged) ? merged : after;
  }

  return {
    reducer(before, action) {
      const after = reducer(before, action);
      const isEdit = before && after !== before && !shallowEqual(stored(before), stored(after));
      if (isEdit) edits.push({ action, before, after });
      return after;
    },
    redoOn: (state) => stored(edits.reduce(redo, state)),
    count: () => edits.length,
    forget: (count = edits.length) => void edits.splice(0, count),
  };
}
