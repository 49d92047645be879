// Runs the suites that are named, or all of them: `npm test -- core app`.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, installed, run, runTogether } from './tools.js';

const node = (args, options) => run(process.execPath, args, options);

// Most test files start servers or a browser of their own, so half the cores is plenty.
const CONCURRENCY = Math.max(2, Math.floor(availableParallelism() / 2));

function nodeTests(folder) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map((file) => path.join(folder, file));
  node(['--test', '--test-reporter=spec', `--test-concurrency=${CONCURRENCY}`, ...files]);
}

// The steps in `first` have no time limits to miss, so those of all suites run side by side.
const SUITES = {
  lint: {
    first: [
      [installed('eslint/bin/eslint.js'), '.'],
      [installed('prettier/bin/prettier.cjs'), '--check', '.'],
    ],
  },
  core: { test: () => nodeTests('core') },
  server: { test: () => nodeTests('server') },
  app: { test: () => node([installed('jest/bin/jest.js')], { cwd: path.join(ROOT, 'app') }) },
  browser: {
    first: [['scripts/install-browser.js'], ['scripts/build-web.js']],
    test: () => nodeTests('e2e'),
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const starting = names.filter((name) => SUITES[name].first);
if (starting.length) console.log(`\n== first steps: ${starting.join(', ')} ==`);
await runTogether(starting.flatMap((name) => SUITES[name].first));

for (const name of names.filter((each) => SUITES[each].test)) {
  console.log(`\n== ${name} ==`);
  SUITES[name].test();
}
