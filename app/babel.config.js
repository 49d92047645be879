const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');

const KOREAN_CMAP = /^(UniKS|KSC|Adobe-Korea1).*\.bcmap$/;

/** pdf.js loads its worker and codecs with `import(url)`, which Hermes cannot compile. */
const withoutDynamicImports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').isImport()) return;
      call.replaceWith(template.expression.ast`Promise.reject(new Error('Not bundled'))`);
    },
  },
});

/** Turns the name KOREAN_CMAPS into `{file name: base64}`, from the installed pdf.js. */
const withKoreanCMaps = ({ types }) => ({
  visitor: {
    ReferencedIdentifier(name) {
      if (name.node.name !== 'KOREAN_CMAPS') return;
      const folder = path.join(path.dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');
      const maps = readdirSync(folder)
        .filter((file) => KOREAN_CMAP.test(file))
        .map((file) => [file, readFileSync(path.join(folder, file), 'base64')]);
      name.replaceWith(types.valueToNode(Object.fromEntries(maps)));
    },
  },
});

// Metro asks once with no file name, which Babel refuses to match against a pattern.
const inFiles = (pattern) => (file) => pattern.test(file ?? '');

module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    overrides: [
      { test: inFiles(/node_modules[\\/]pdfjs-dist[\\/]/), plugins: [withoutDynamicImports] },
      { test: inFiles(/documents[\\/]pdfPages\.js$/), plugins: [withKoreanCMaps] },
    ],
  };
};
