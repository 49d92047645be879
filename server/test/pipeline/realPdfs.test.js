// The twelve real announcements, through the operator's folders. The values are model-labelled.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { useImporter } from '../support/importHarness.js';
import { realDataPath, withoutRealData as skip } from '../support/realData.js';

const importer = await useImporter();

// The dates that an operator gives, and the application and contract hours that the PDF then adds.
// prettier-ignore
const NOTICES = {
  'apt-banpo-2025-10-31': ['priority1: 11.11, winnerAnnounce: 11.19, contract: 12.01~12.04', '11-11 09:00 → 11-11 17:30', '12-01 09:30 → 12-04 17:30'],
  'lh-10yr-dongtan-2025-03': ['priority1: 04.02, winnerAnnounce: 04.08', '04-02 09:00 → 04-02 16:00'],
  'lh-happy-gwanak-2025-03-13': ['priority1: 03.24~03.26, contract: 07.29~07.31', '03-24 10:00 → 03-26 17:00', '07-29 10:00 → 07-31 17:00', '07-31 10:00 → 07-31 16:00'],
  'lh-jeonse-youth-2025': ['priority1: 02.07~2025.12.31', '02-07 10:00 → 12-31 18:00'],
  'lh-kukmin-jeonbuk-2025-03-19': ['priority1: 04.15', '04-15 10:00 → 04-16 00:00'],
  'lh-maeip-general-seoul-2025-03': ['priority1: 04.14~04.15'],
  'lh-maeip-youth-seoul-2025-03-27': ['priority1: 04.07~04.09', '04-07 10:00 → 04-09 16:00'],
  'lh-reits-incheon-2025': ['priority1: 02.17~02.20', '02-17 10:00 → 02-20 18:00'],
  'sh-happy-2024-12-27': ['priority1: 01.08~01.10, contract: 05.29~06.05', '01-08 10:00 → 01-10 17:00', '05-29 10:00 → 06-05 17:00', '06-04 10:00 → 06-05 17:00'],
  'sh-janggi2-2025-04-11': ['priority1: 04.24~04.25, contract: 08.25~08.27', '04-24 10:00 → 04-25 17:00', '08-25 10:00 → 08-27 17:00'],
  'sh-maeip-2025-02-21': ['priority1: 03.05~03.07, contract: 06.02~06.04', '03-05 10:00 → 03-07 17:00', '06-02 09:30 → 06-02 17:00'],
  'sh-youth-safe-2025-04-09': ['priority1: 04.21~04.23, contract: 09.15~09.17', '04-21 10:00 → 04-23 17:00', '09-15 10:00 → 09-17 17:00'],
};

test('each gains its printed hours, summaries and score tables', { skip }, async () => {
  for (const [name, [dates]] of Object.entries(NOTICES)) {
    const schedule = dates.replaceAll(': ', ': 2025.');
    const entry = `id: manual-${name}\nname: ${name}\nregion: 전국\nhousingType: publicRental`;
    await importer.save(`manual/${name}.yaml`, `${entry}\nschedule: { ${schedule} }`);
    await importer.save(
      `notices/manual-${name}.pdf`,
      await readFile(realDataPath(`notices/${name}.pdf`)),
    );
  }
  const { of } = await importer.run();
  assert.deepEqual([of['announcement-files'].rejected, of['announcement-files'].rows], [[], 12]);

  let withScores = 0;
  for (const [name, [, ...hours]] of Object.entries(NOTICES)) {
    const id = `manual-${name}`;
    const stated = (await importer.lines(id)).flatMap(
      (line) => line.match(/^(?:priority1|contract)\S* (.*) stated$/)?.[1] ?? [],
    );
    assert.deepEqual(stated, hours, name);
    const items = (await importer.details('summaries', id)).flatMap((tab) => tab.items);
    assert.ok(items.length > 0 && items.every(({ page }) => page > 0), name);
    withScores +=
      (await importer.details('score-tables', id))?.some(({ lottery }) => !lottery) ?? 0;
  }
  assert.equal(withScores, 7);
});
