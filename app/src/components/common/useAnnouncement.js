import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `parts` when they appear or change. A role does that only in a browser, and this only on a phone. */
export function useAnnouncement(isWanted, ...parts) {
  const text = isWanted ? parts.flat().filter(Boolean).join('\n') : '';
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
