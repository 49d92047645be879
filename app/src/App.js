import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppProviders } from './AppProviders';
import { i18n } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { watchLifecycle } from './services/lifecycle';
import { keepAppForOffline } from './services/offlineShell';
import { openAppStore } from './store/appStore';
import { appWoke } from './store/events';
import { selectWords } from './store/preferences';

export default function App({ openStore = openAppStore }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    openStore().then((opened) => {
      i18n.changeLanguage(selectWords(opened.getState()).language);
      setStore(opened);
    });
  }, [openStore]);

  useEffect(() => {
    if (!store) return;
    const wake = (reason) => store.dispatch(appWoke(reason));
    wake('start');
    keepAppForOffline();
    return watchLifecycle(wake);
  }, [store]);

  if (!store)
    return (
      <ActivityIndicator aria-label={i18n.t('common.loading')} size="large" style={{ flex: 1 }} />
    );
  return (
    <AppProviders store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
