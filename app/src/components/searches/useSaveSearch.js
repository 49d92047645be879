import { MAX_SEARCHES } from '@aptcal/core';
import { useStore } from 'react-redux';
import { useWords } from '../../hooks/useWords';
import { prepareForAlerts, selectPermission } from '../../store/alerts';
import { restoreSearch, saveSearch, selectNotifiesOfNotices } from '../../store/searches';
import { describeSearch } from '../../utils/filterNames';
import { showToast } from '../../utils/showToast';

/** What keeps a new notice from being told: `switch`, `permission`, `channel` or null. */
export function selectNoticeSilencer(state) {
  if (!selectNotifiesOfNotices(state)) return 'switch';
  const permission = selectPermission(state);
  if (permission && permission.status !== 'granted') return 'permission';
  return permission?.blocksNotices ? 'channel' : null;
}

/** `{save(filters), restore(search)}`. Each says what came of it, and returns whether it is kept. */
export function useSaveSearch() {
  const words = useWords();
  const { t } = words;
  const store = useStore();

  function promise(filters) {
    const silencer = selectNoticeSilencer(store.getState());
    return silencer
      ? t('searches.outcome.silenced', { cause: t(`searches.silencer.${silencer}`) })
      : t('searches.outcome.saved', { search: describeSearch(words, filters) });
  }

  async function welcome(filters) {
    const first = promise(filters);
    showToast(first);
    try {
      await store.dispatch(prepareForAlerts());
      // The answer to the permission prompt may have changed what is true.
      if (promise(filters) !== first) showToast(promise(filters));
    } catch ({ message: reason }) {
      showToast(t('alerts.banner.askFailed', { reason }), { tone: 'danger' });
    }
  }

  function report(outcome, filters) {
    const tone = outcome === 'full' ? 'danger' : 'plain';
    if (outcome === 'saved') welcome(filters);
    else showToast(t(`searches.outcome.${outcome}`, { count: MAX_SEARCHES }), { tone });
    return outcome !== 'full';
  }

  return {
    save: (filters) => report(store.dispatch(saveSearch(filters)), filters),
    restore: (search) => report(store.dispatch(restoreSearch(search)), search.filters),
  };
}
