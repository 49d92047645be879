// Seventeen more real announcements against their model-labelled schedules and terms.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { realDataPath, withoutRealData } from '../../test/support/realData.js';
import { applyFindings } from '../pipeline/compose/applyFindings.js';
import { readAnnouncement } from './index.js';
import { markSchedule, markTerms } from './testing/scoring.js';

const LEAST_READ = { schedule: 0.95, terms: 0.9 };

const fileOf = (name) => readFile(realDataPath(`more-notices/${name}`));

test('nothing is read wrong, and nearly all is read', { skip: withoutRealData }, async (t) => {
  const labelled = Object.entries(JSON.parse(await fileOf('labels.json')));
  const marked = await Promise.all(
    labelled.map(async ([file, labels]) => {
      const findings = await readAnnouncement(await fileOf(`${file}.pdf`));
      const schedule = markSchedule(labels, findings, applyFindings);
      return { file, schedule, terms: markTerms(labels, findings) };
    }),
  );
  for (const [kind, least] of Object.entries(LEAST_READ)) {
    const marks = marked.flatMap((each) =>
      each[kind].map((mark) => ({ file: each.file, ...mark })),
    );
    const [right, missing, wrong] = ['right', 'missing', 'wrong'].map((verdict) =>
      marks.filter((mark) => mark.verdict === verdict),
    );
    t.diagnostic(
      `${kind}: ${right.length} right, ${missing.length} missing, ${wrong.length} wrong`,
    );
    assert.deepEqual(wrong, []);
    assert.ok(right.length >= least * marks.length, JSON.stringify(missing));
  }
});
