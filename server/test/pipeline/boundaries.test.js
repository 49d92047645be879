// A zone whose path is misspelt, or whose folder has moved, forbids nothing and says nothing.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const ROOT = path.resolve(import.meta.dirname, '../../..');
const RULE = 'import-x/no-restricted-paths';
const eslint = new ESLint({ cwd: ROOT, ruleFilter: ({ ruleId }) => ruleId === RULE });

for (const [folder, imported] of [
  ['pipeline/read', 'pipeline/store/layers.js'],
  ['pipeline/read/lh', 'pipeline/run/feeds.js'],
  ['pipeline/read/lh', 'db/schema/pipeline.js'],
  ['pipeline/read', 'db/schema/pipeline.js'],
  ['pipeline/store', 'pipeline/compose/composeComplex.js'],
  ['pipeline/store', 'pipeline/index.js'],
  ['pipeline/compose', 'pipeline/publish/publishDetails.js'],
  ['pipeline/compose', 'db/schema/content.js'],
  ['pipeline/publish', 'pipeline/run/runSource.js'],
  ['pipeline/run', 'reader/printed/index.js'],
  ['pipeline/run', 'api/app.js'],
  ['reader', 'db/schema/pipeline.js'],
  ['reader/periods', 'pipeline/compose/applyFindings.js'],
  ['sample', 'pipeline/read/facts/cells.js'],
  ['api/content', 'pipeline/store/complexes.js'],
  ['cli', 'pipeline/run/runImport.js'],
  ['db', 'pipeline/index.js'],
]) {
  test(`lint keeps ${folder} from importing ${imported}`, async () => {
    const filePath = path.join(ROOT, 'server/src', folder, 'probe.js');
    const code = `import './${path.posix.relative(folder, imported)}';`;
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.deepEqual([...new Set(messages.map(({ ruleId }) => ruleId))], [RULE]);
  });
}
