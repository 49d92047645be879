// iOS backs up an app's documents, and those of the stars show which of them were won.
const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const EXCLUSION = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

function excludeAtLaunch(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'no-documents-backup',
    src: config.modResults.contents,
    newSrc: EXCLUSION,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
    comment: '//',
  }).contents;
  return config;
}

module.exports = (config) => withAppDelegate(config, excludeAtLaunch);
