import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { AppProviders } from './AppProviders';
import { languageFor, wordsIn } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { loadLaterCode } from './services/laterCode';
import { watchLifecycle } from './services/lifecycle';
import { keepAppForOffline } from './services/offlineShell';
import { openAppStore } from './store/appStore';
import { appWoke } from './store/events';
import { afterFirstRefresh, refreshIfEmpty } from './store/firstRefresh';
import { retryWhileFailing } from './store/retries';

const Spinner = styled.ActivityIndicator({ flex: 1 });
const SPINNER_AFTER_MS = 500;

/** Storage usually opens so soon that a spinner would only flash, and hold up the calendar. */
function Starting() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isSlow) return null;
  return <Spinner aria-label={wordsIn(languageFor(null)).t('common.loading')} size="large" />;
}

// On the web. It waits for the content, which would otherwise share a slow connection with it.
function fetchRestOfApp() {
  loadLaterCode().then(keepAppForOffline);
}

export default function App({ openStore = openAppStore }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    openStore().then((opened) => {
      opened.dispatch(refreshIfEmpty());
      setStore(opened);
    });
  }, [openStore]);

  useEffect(() => {
    if (!store) return;
    const wake = (reason) => store.dispatch(appWoke(reason));
    const stops = [
      watchLifecycle(wake),
      retryWhileFailing(store),
      afterFirstRefresh(store, fetchRestOfApp),
    ];
    return () => stops.forEach((stop) => stop());
  }, [store]);

  if (!store) return <Starting />;
  return (
    <AppProviders store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
