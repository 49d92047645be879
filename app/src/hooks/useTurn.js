import { useSelector } from 'react-redux';
import { selectTurn } from '../store/turns';

/** The user's turn in a complex, by their profile and progress, or null. */
export const useTurn = (timeline, now) => useSelector((state) => selectTurn(state, timeline, now));
