import { useSelector } from 'react-redux';
import { selectTerms } from '../store/details';
import { selectStarTerms } from '../store/terms';

/** A star's own copy, which its alerts follow, or else what was read for the page. */
export const useTerms = (complexId) =>
  useSelector((state) => selectStarTerms(state, complexId) ?? selectTerms(state, complexId));
