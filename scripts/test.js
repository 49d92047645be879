// Runs the suites that are named, or all of them: `npm test -- core app`.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, installed, run } from './tools.js';

const node = (args, options) => run(process.execPath, args, options);

// Most test files start servers or a browser of their own, so half the cores is plenty.
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 2));

function nodeTests(folder) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(folder, file));
  node(['--test', '--test-reporter=spec', `--test-concurrency=${CONCURRENCY}`, ...files]);
}

const SUITES = {
  lint() {
    node([installed('eslint/bin/eslint.js'), '.']);
    node([installed('prettier/bin/prettier.cjs'), '--check', '.']);
  },
  core: () => nodeTests('core'),
  server: () => nodeTests('server'),
  app: () => node([installed('jest/bin/jest.js')], { cwd: path.join(ROOT, 'app') }),
  browser() {
    node(['scripts/install-browser.js']);
    node(['scripts/build-web.js']);
    nodeTests('e2e');
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}
for (const name of names) {
  console.log(`\n== ${name} ==`);
  SUITES[name]();
}
