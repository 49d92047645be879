import { groupedBy } from '#core';
import { cleanText } from '../facts/cells.js';
import { parseNotice } from '../facts/notice.js';
import { isNoHome } from '../facts/titles.js';
import { myhomeFacts } from './facts.js';

function myhomeFeed(kind, operation) {
  const prefix = `myhome-${kind}-`;
  return {
    name: `myhome-${kind}`,
    prefix,
    // The feed holds only current notices: it has no range, and a missing one has just ended.
    async *read({ portal, wantedKeys }) {
      const rows = await portal.itemRows(`1613000/HWSPR02/${operation}`);
      const notices = [];
      for (const [key, ofNotice] of groupedBy(rows, (row) => cleanText(row?.pblancId))) {
        const keys = [key, cleanText(ofNotice[0]?.beforePblancId)];
        if (wantedKeys && !keys.some((each) => wantedKeys.includes(each))) continue;
        const [title, programme] = [ofNotice[0]?.pblancNm, ofNotice[0]?.suplyTyNm].map(cleanText);
        if (isNoHome({ title, kind: programme })) continue;
        notices.push(
          parseNotice(prefix + key, () =>
            myhomeFacts(ofNotice, { prefix, isSale: kind === 'sale' }),
          ),
        );
      }
      yield { notices };
    },
  };
}

export const myhomeFeeds = [
  myhomeFeed('rental', 'rsdtRcritNtcList'),
  myhomeFeed('sale', 'ltRsdtRcritNtcList'),
];
