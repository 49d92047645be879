// app.config.js refuses a release build without it.
export const BACKEND_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8080';
