import { useEffect, useRef } from 'react';

/**
 * Props for a pane that opens from a long list. It takes the focus, which would otherwise have to
 * tab through every row, and Escape hands it back.
 */
export function usePaneKeys(onClose) {
  const pane = useRef(null);
  useEffect(() => {
    const opener = document.activeElement;
    pane.current.focus({ preventScroll: true });
    return () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, []);

  function closeOnEscape({ key, target }) {
    // A sheet's keys bubble here too, though it is drawn elsewhere.
    if (key === 'Escape' && pane.current.contains(target)) onClose();
  }
  return { ref: pane, tabIndex: -1, onKeyDown: closeOnEscape };
}
