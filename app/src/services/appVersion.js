import config from '../../app.json';

export const APP_VERSION = config.expo.version;
