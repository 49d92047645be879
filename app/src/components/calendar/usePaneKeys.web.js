import { useEffect, useRef, useState } from 'react';

/** The pane can move the month elsewhere, which draws the month's buttons anew. */
const onPage = (opener) =>
  opener.isConnected
    ? opener
    : [...document.querySelectorAll('button')].find((button) => button.isEqualNode(opener));

/**
 * Props for a pane that opens from a long list. It takes the focus, which would otherwise have to
 * tab through every row, and Escape hands it back.
 */
export function usePaneKeys(onClose) {
  const pane = useRef(null);
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    pane.current.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) onPage(opener)?.focus({ preventScroll: true });
    };
  }, [opener]);

  function closeOnEscape({ key, target }) {
    // A sheet's keys bubble here too, though it is drawn elsewhere.
    if (key === 'Escape' && pane.current.contains(target)) onClose();
  }
  return { ref: pane, tabIndex: -1, onKeyDown: closeOnEscape };
}
