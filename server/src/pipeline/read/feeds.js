import { applyhomeFeeds } from './applyhome/index.js';
import { lhFeed } from './lh/index.js';
import { myhomeFeeds } from './myhome/index.js';

/**
 * A feed is `{name, prefix, read}`. A notice's id is the `prefix` and its key in the feed. One
 * that `readsSingly` spends calls on each notice.
 *
 * `read({portal, now, since, from, isScheduled, stored, wantedKeys, setAside})` yields
 * `{notices, listedKeys, isPartial}` as often as it has something worth publishing. `stored` holds
 * the known notices by key, and `wantedKeys` those of the one complex asked for. `setAside` is the
 * unreadable notices that are not worth a call this time. `listedKeys`, where a feed can tell, is
 * every key that it lists in the range.
 */
export const FEEDS = [...applyhomeFeeds, lhFeed, ...myhomeFeeds];
