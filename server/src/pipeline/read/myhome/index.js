import { groupedBy } from '#core';
import { noticeSource } from '../../run/feeds.js';
import { textOf } from '../facts/cells.js';
import { myhomeFacts } from './facts.js';

function myhomeSource(kind, operation) {
  const prefix = `myhome-${kind}-`;
  return noticeSource({
    name: `myhome-${kind}`,
    prefix,
    // The feed holds only current notices: it has no range, and a missing one has just ended.
    async read({ portal, wantedKeys }, reading) {
      const rows = await portal.itemRows(`1613000/HWSPR02/${operation}`);
      for (const [key, ofNotice] of groupedBy(rows, (row) => textOf(row?.pblancId))) {
        const keys = [key, textOf(ofNotice[0]?.beforePblancId)];
        if (wantedKeys && !keys.some((each) => wantedKeys.includes(each))) continue;
        reading.add(key, () => myhomeFacts(ofNotice, { prefix, isSale: kind === 'sale' }));
      }
      await reading.publish();
    },
  });
}

export const myhomeSources = [
  myhomeSource('rental', 'rsdtRcritNtcList'),
  myhomeSource('sale', 'ltRsdtRcritNtcList'),
];
