// Some libraries import more than they use, in ways that no bundler can see through.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, filesIn } from '../tools.js';

const APP = path.join(ROOT, 'app');
const STAND_IN = /stand-in-\w+\.js$/;

const namesIn = (files, pattern) =>
  files.flatMap((file) => Array.from(readFileSync(file, 'utf8').matchAll(pattern), (at) => at[1]));

const partOfReactNative = (names) => `export { ${[...new Set(names)]} } from 'react-native';`;

function partThatIsStyled() {
  const sources = ['src', 'bench'].flatMap((folder) => filesIn(path.join(APP, folder)));
  return partOfReactNative(['StyleSheet', ...namesIn(sources, /\bstyled\.([A-Z]\w+)/g)]);
}

/** In a file that matches `by`, an import that matches `of` gets the source `standIn(file)`. */
const RULES = [
  // These take the whole of React Native with `require`.
  { by: /styled-components/, of: /^react-native$/, standIn: partThatIsStyled },
  {
    by: /flash-list|react-native-webview/,
    of: /^react-native$/,
    standIn: (file) =>
      partOfReactNative(namesIn([file], /(?:react_native_1|_reactNative)\.(\w+)/g)),
  },
  // Its index brings its benchmarks along.
  {
    by: /List\.js$/,
    of: /^@shopify\/flash-list$/,
    standIn: () => "export { FlashList } from '@shopify/flash-list/dist/FlashList';",
  },
  // Animated wraps both lists as it loads, and the app uses neither.
  {
    by: /react-native-web/,
    of: /\/Animated(Flat|Section)List$/,
    standIn: () => 'export default null;',
  },
  // Metro's own loader. Its `eval` would also stop names from being shortened.
  { by: /./, of: /^@expo\/metro-runtime$|\/async-require(\/setup)?$/, standIn: () => '' },
  // It holds only types, but imports them as values.
  { by: /expo-modules-core/, of: /ts-declarations\/global$/, standIn: () => '' },
];

export function narrowImports() {
  const sources = new Map();
  return {
    name: 'narrow-imports',
    resolveId: {
      filter: { id: RULES.map(({ of }) => of) },
      handler(name, importer) {
        const rule = RULES.find(({ by, of }) => by.test(importer) && of.test(name));
        if (!rule) return null;
        const source = rule.standIn(importer);
        // Named by its content, so that the same sources always give the same build.
        const id = path.join(APP, `stand-in-${hash('sha1', source)}.js`);
        sources.set(id, source);
        return id;
      },
    },
    load: { filter: { id: STAND_IN }, handler: (id) => sources.get(id) },
  };
}
