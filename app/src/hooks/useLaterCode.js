import { useEffect, useState } from 'react';
import { reloadPage } from '../services/laterCode';

export { deferCode } from '../services/laterCode';

/** For a part from `deferCode`: `{module}` once it is here, and `{retry}` if it could not be had. */
export function useLaterCode(part) {
  const [, setModule] = useState(part.module);
  const [hasFailed, setFailed] = useState(false);
  const { module } = part;

  useEffect(() => {
    if (module) return;
    part.load().then(
      () => setModule(part.module),
      () => setFailed(true),
    );
  }, [part, module]);

  function retry() {
    setFailed(false);
    reloadPage().catch(() => setFailed(true));
  }
  return { module, retry: hasFailed ? retry : null };
}
