import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from './src/App';
import { alertDevice } from './src/services/alerts/alertDevice';
import { refreshInBackground } from './src/store/alerts';
import { openAppStore } from './src/store/appStore';

alertDevice.defineBackgroundRefresh(async () =>
  (await openAppStore()).dispatch(refreshInBackground()),
);

// The device reads its storage while React starts.
openAppStore();

registerRootComponent(App);
