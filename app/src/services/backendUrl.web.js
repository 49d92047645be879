/* global __DEV__ */
// The backend serves the web app, so the two share an origin except under `expo start`.
export const BACKEND_URL = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
