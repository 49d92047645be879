import { useSelector } from 'react-redux';
import { selectFindTurn } from '../store/turns';

/** The user's turn in a complex, by their profile and progress, or null. */
export const useTurn = (timeline, now) => useSelector(selectFindTurn)(timeline, now);
