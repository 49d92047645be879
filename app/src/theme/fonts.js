// On phones, expo-font's config plugin builds Inter into the app (see app.json).
export {};
