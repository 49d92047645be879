// Under `expo start`, these fetch the later screens and reload what is edited.
import 'expo';
import '@expo/metro-runtime';
import App from './src/App';
import { alertDevice } from './src/services/alerts/alertDevice';
import { showApp } from './src/services/showApp';
import { refreshInBackground } from './src/store/alerts';
import { openAppStore } from './src/store/appStore';

alertDevice.defineBackgroundRefresh(async () =>
  (await openAppStore()).dispatch(refreshInBackground()),
);

// The device reads its storage while React starts.
openAppStore();

showApp(App);
