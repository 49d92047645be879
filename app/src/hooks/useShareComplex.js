import { BACKEND_URL } from '../services/backendUrl';
import { offerLink } from '../services/shareSheet';
import { useCopy } from './useCopy';
import { useWords } from './useWords';

/** Shares a complex's page on the web companion, or copies its link where nothing can share. */
export function useShareComplex() {
  const copy = useCopy();
  // The language of the link's preview.
  const query = useWords().language === 'en' ? '?lang=en' : '';
  return async ({ id, name }) => {
    const url = `${BACKEND_URL.replace(/\/$/, '')}/complex/${encodeURIComponent(id)}${query}`;
    const wasOffered = await offerLink({ title: name, url }).catch(() => false);
    if (!wasOffered) await copy(url);
  };
}
