// From Android 11, an app can tell whether another is installed only if its manifest names it.
const { withAndroidManifest } = require('expo/config-plugins');

const named = (name) => [{ $: { 'android:name': name } }];

module.exports = (config, { scheme, packageName }) =>
  withAndroidManifest(config, (config) => {
    const { manifest } = config.modResults;
    const query = {
      package: named(packageName),
      intent: [
        {
          action: named('android.intent.action.VIEW'),
          data: [{ $: { 'android:scheme': scheme } }],
        },
      ],
    };
    // A second prebuild starts from the manifest that the first one wrote.
    const others = manifest.queries.filter(
      (other) => other.package?.[0].$['android:name'] !== packageName,
    );
    manifest.queries = [...others, query];
    return config;
  });
