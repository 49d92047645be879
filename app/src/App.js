import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { loadLaterCode } from './services/laterCode';
import { watchLifecycle } from './services/lifecycle';
import { keepAppForOffline } from './services/offlineShell';
import { Starting } from './Starting';
import { openAppStore } from './store/appStore';
import { appWoke } from './store/events';
import { afterFirstRefresh, refreshIfEmpty } from './store/firstRefresh';
import { retryWhileFailing } from './store/retries';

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
