// Everything that the user does to a star's alerts passes through here, so that nothing can end one
// without asking first where that is due, saying what ended, and offering an exact undo.
import { actsSlice } from './actsSlice';
import { listenForLosses } from './losses';

export { endingsExpired, questionClosed, selectEndings, selectQuestion } from './actsSlice';
export { selectLosses } from './losses';
export { confirmAct, requestAct, undoEnding } from './perform';

export const actsArea = { slices: [actsSlice], listen: listenForLosses };
