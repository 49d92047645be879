import { useSelector } from 'react-redux';
import { selectProgress } from '../store/preferences';

export const useProgress = (complexId) => useSelector((state) => selectProgress(state, complexId));
