// From Android 12, `allowBackup: false` no longer stops a phone-to-phone transfer, which would
// carry the profile off the device.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const excludingAll = (route) => [
  `  <${route}>`,
  ...DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`),
  `  </${route}>`,
];

const RULES = [
  '<?xml version="1.0" encoding="utf-8"?>',
  '<data-extraction-rules>',
  ...excludingAll('cloud-backup'),
  ...excludingAll('device-transfer'),
  '</data-extraction-rules>\n',
].join('\n');

async function writeRules(config) {
  const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, `${NAME}.xml`), RULES);
  return config;
}

function pointToRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointToRules);
