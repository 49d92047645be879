import { useEffect, useEffectEvent, useState } from 'react';
import { onReturn } from '../services/returning';
import { useOpenLink } from './useOpenLink';

/** Returns `visit(url)`, which opens the browser and calls `onBack(leftAt)` once on the return. */
export function useVisit(onBack) {
  const openLink = useOpenLink();
  const [leftAt, setLeftAt] = useState(null);
  const comeBack = useEffectEvent(() => {
    setLeftAt(null);
    onBack(leftAt);
  });
  useEffect(() => (leftAt === null ? undefined : onReturn(() => comeBack())), [leftAt]);
  return async (url) => {
    const now = Date.now();
    if (await openLink(url)) setLeftAt(now);
  };
}
