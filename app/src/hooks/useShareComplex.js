import { BACKEND_URL } from '../services/backendUrl';
import { offerLink } from '../services/shareSheet';
import { useCopy } from './useCopy';

/** Shares a complex's page on the web companion, or copies its link where nothing can share. */
export function useShareComplex() {
  const copy = useCopy();
  return async ({ id, name }) => {
    const url = `${BACKEND_URL.replace(/\/$/, '')}/complex/${encodeURIComponent(id)}`;
    const wasOffered = await offerLink({ title: name, url }).catch(() => false);
    if (!wasOffered) await copy(url);
  };
}
