import { SHOULD_AUTOBATCH, isAction } from '@reduxjs/toolkit';

const TYPE = 'redrawingLater';

/**
 * Runs a thunk at once, but tells the screens only after the next frame. It is for a control that
 * redraws itself, and so need not wait for everything else that its press changes.
 */
export const redrawingLater = (thunk) => ({ type: TYPE, thunk });

/** Marks what such a thunk dispatches for Redux Toolkit's batching, which `createStore` sets up. */
export function markHeldActions({ dispatch }) {
  let isHolding = false;
  return (next) => (action) => {
    if (action.type !== TYPE) {
      const isHeld = isHolding && isAction(action);
      return next(isHeld ? { ...action, meta: { [SHOULD_AUTOBATCH]: true } } : action);
    }
    isHolding = true;
    try {
      return dispatch(action.thunk);
    } finally {
      isHolding = false;
    }
  };
}
