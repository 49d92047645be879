import { useEffect, useState } from 'react';
import styled from 'styled-components/native';
import { AppProviders } from './AppProviders';
import { languageFor, wordsIn } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { watchLifecycle } from './services/lifecycle';
import { keepAppForOffline } from './services/offlineShell';
import { openAppStore } from './store/appStore';
import { appWoke } from './store/events';
import { retryWhileFailing } from './store/retries';

const Starting = styled.ActivityIndicator({ flex: 1 });

export default function App({ openStore = openAppStore }) {
  const [store, setStore] = useState(null);

  useEffect(() => {
    openStore().then(setStore);
  }, [openStore]);

  useEffect(() => {
    if (!store) return;
    const wake = (reason) => store.dispatch(appWoke(reason));
    keepAppForOffline();
    const stops = [watchLifecycle(wake), retryWhileFailing(store)];
    return () => stops.forEach((stop) => stop());
  }, [store]);

  if (!store)
    return <Starting aria-label={wordsIn(languageFor(null)).t('common.loading')} size="large" />;
  return (
    <AppProviders store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
