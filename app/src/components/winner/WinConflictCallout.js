import { describeConflict } from '@aptcal/core';
import { useSelector } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { selectStars } from '../../store/alerts';
import { Callout } from '../common';

/** Warns on a star that one of the user's wins voids or bars. */
export function WinConflictCallout({ complex }) {
  const words = useWords();
  const conflict = useSelector((state) => selectStars(state).get(complex.id)?.conflict);
  if (!conflict) return null;
  return <Callout testID="win-conflict" tone="danger" {...describeConflict(words, conflict)} />;
}
