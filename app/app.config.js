// What app.json cannot say: settings that depend on the build.
const EXACT_ALARM = 'android.permission.USE_EXACT_ALARM';
const INTER = { 400: 'Regular', 600: 'SemiBold', 700: 'Bold', 800: 'ExtraBold' };

/** One family with real weights, so that Hangul falls back to a system font of the same weight. */
function interPlugin() {
  const fontDefinitions = Object.entries(INTER).map(([weight, name]) => ({
    path: `@expo-google-fonts/inter/${weight}${name}/Inter_${weight}${name}.ttf`,
    weight: Number(weight),
  }));
  return [
    'expo-font',
    {
      android: { fonts: [{ fontFamily: 'Inter', fontDefinitions }] },
      ios: { fonts: fontDefinitions.map(({ path }) => path) },
    },
  ];
}

/** Gradle and Xcode bundle a release through `expo export:embed`. */
function isBundlingPhoneRelease() {
  const words = process.argv.flatMap((argument) => argument.split(/[=,]/));
  const has = (...wanted) => wanted.some((word) => words.includes(word));
  const isWebOnly = has('web') && !has('android', 'ios', 'all');
  return process.env.NODE_ENV === 'production' && has('export', 'export:embed') && !isWebOnly;
}

function checkServerAddress(address = '') {
  if (/^https:\/\/\S+$/i.test(address) && URL.canParse(address)) return;
  const cause = /^http:/i.test(address) ? ' iOS and Android block plain http:// in a release.' : '';
  throw new Error(
    `A phone release needs EXPO_PUBLIC_API_URL, the https:// address of your server, such as https://aptcal.example.org.${cause}`,
  );
}

module.exports = ({ config }) => {
  if (isBundlingPhoneRelease()) checkServerAddress(process.env.EXPO_PUBLIC_API_URL);
  // Google Play reviews this permission, and may refuse it.
  const usesExactAlarm = process.env.USE_EXACT_ALARM !== 'false';
  return {
    ...config,
    android: {
      ...config.android,
      permissions: [...config.android.permissions, ...(usesExactAlarm ? [EXACT_ALARM] : [])],
    },
    plugins: [...config.plugins, interPlugin()],
    extra: { usesExactAlarm },
  };
};
