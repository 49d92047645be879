// Some libraries import more than they use, in ways that no bundler can see through.
import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT, filesIn } from '../tools.js';

const APP = path.join(ROOT, 'app');
const STAND_IN = /stand-in-\w+\.js$/;

const namesIn = (files, pattern) =>
  files.flatMap((file) => Array.from(readFileSync(file, 'utf8').matchAll(pattern), (at) => at[1]));

function partThatIsStyled() {
  const sources = ['src', 'bench'].flatMap((folder) => filesIn(path.join(APP, folder)));
  const names = new Set(['StyleSheet', ...namesIn(sources, /\bstyled\.([A-Z]\w+)/g)]);
  return `export { ${[...names]} } from 'react-native';`;
}

const nothing = () => 'export default null;';

/** In a file that matches `by`, an import that matches `of` gets the source `standIn()`. */
const RULES = [
  // It takes the whole of React Native.
  { by: /styled-components/, of: /^react-native$/, standIn: partThatIsStyled },
  // Their builds are CommonJS, which does too. FlashList's is also ES5, twice the size and slower.
  {
    by: /AnnouncementScreen\.js$/,
    of: /^react-native-webview$/,
    standIn: () => "export { WebView } from 'react-native-webview/src/WebView';",
  },
  {
    by: /List\.js$/,
    of: /^@shopify\/flash-list$/,
    standIn: () => "export { FlashList } from '@shopify/flash-list/src/FlashList';",
  },
  // The tabs ask it only whether native screens are in use.
  {
    by: /bottom-tabs/,
    of: /^react-native-screens$/,
    standIn: () => 'export const screensEnabled = () => false;',
  },
  // It works out colours for badges, see-through headers and tabs that are given none.
  { by: /@react-navigation/, of: /^color$/, standIn: nothing },
  // No header has a search bar or the library's back button, and only those would show a picture.
  {
    by: /@react-navigation/,
    of: /\/Header(SearchBar|BackButton|Icon)\.js$/,
    standIn: () =>
      'export const HeaderSearchBar = null, HeaderBackButton = null, HeaderIcon = null;',
  },
  { by: /@react-navigation/, of: /\.png$/, standIn: nothing },
  {
    by: /NativeStackView/,
    of: /^react-native$/,
    standIn: () =>
      "export { Animated, StyleSheet, View } from 'react-native'; export const Image = null;",
  },
  // Every toast is the app's own message.
  {
    by: /ToastUI/,
    of: /\/(Error|Info|Success)Toast$/,
    standIn: () => 'export const ErrorToast = null, InfoToast = null, SuccessToast = null;',
  },
  // No list has columns.
  {
    by: /flash-list/,
    of: /\/(Grid|Masonry)LayoutManager$/,
    standIn: () =>
      'export class RVGridLayoutManagerImpl {} export class RVMasonryLayoutManagerImpl {}',
  },
  // A list draws its frame several times before it is painted, and none is animated or pulled to refresh.
  {
    by: /flash-list.*(RecyclerView|ViewHolderCollection|useSecondaryProps)\.tsx$/,
    of: /\/CompatView$/,
    standIn: () => "export { ListFrame as CompatView } from './src/components/common/ListFrame';",
  },
  {
    by: /useSecondaryProps/,
    of: /^react-native$/,
    standIn: () =>
      'export const RefreshControl = null, Animated = { createAnimatedComponent: (plain) => plain };',
  },
  // Animated gathers all of its parts as it loads, and nothing uses these.
  {
    by: /react-native-web/,
    of: /\/(Animated(Image|FlatList|SectionList|Addition|Subtraction|Multiplication|Division|Modulo|DiffClamp)|DecayAnimation)$/,
    standIn: nothing,
  },
  // Requests go through XMLHttpRequest.
  {
    by: /axios/,
    of: /^\.\/fetch\.js$/,
    standIn: () => 'export const getFetch = () => null, isFetchAdapter = () => false;',
  },
  // Nothing makes such an id, and it throws and catches as it loads, which is slow in a large file.
  { by: /expo-modules-core/, of: /lib\/(v35|sha1)$/, standIn: () => 'export default () => null;' },
  // Metro's own loader. Its `eval` would also stop names from being shortened.
  { by: /./, of: /^@expo\/metro-runtime$|\/async-require(\/setup)?$/, standIn: () => '' },
  { by: /app[\\/]index\.js$/, of: /^expo$/, standIn: () => '' },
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
        const source = rule.standIn();
        // Named by its content, so that the same sources always give the same build.
        const id = path.join(APP, `stand-in-${hash('sha1', source)}.js`);
        sources.set(id, source);
        return id;
      },
    },
    // What is required is wrapped, and runs only with the app's own file.
    transform: {
      filter: { id: /styled-components/ },
      handler: (source) =>
        `import * as reactNative from 'react-native';${source.replace('require("react-native")', 'reactNative')}`,
    },
    load: { filter: { id: STAND_IN }, handler: (id) => sources.get(id) },
  };
}
