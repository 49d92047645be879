// Tells an announcement that the issuer replaced from one that was only read, or read again.
import { fileIn } from '../store/findings.js';
import { isSameOffer } from './applyFindings.js';

const ORIGINS = ['download', 'folder'];

/**
 * The announcements that can speak for the issuer, as `{origin, file, findings, isOwn}`. Release
 * 1.0 did not record which bytes it had downloaded, so those findings have no `file`.
 */
export const filesOf = (announcements, stated) =>
  ORIGINS.flatMap((origin) => {
    const { version, findings } = announcements.find((each) => each.origin === origin) ?? {};
    if (!version) return [];
    // A saved file has only its dates to show whose it is.
    const isOwn = origin === 'download' || isSameOffer(stated, findings.periods);
    return { origin, file: fileIn(version), findings, isOwn };
  });

/**
 * Follows what `saidIn(findings)` takes from each origin's file. `printed` is to be kept and given
 * back. `replacements` has `{before, now}` for each file whose bytes have changed since, and
 * `hasStranger` says that one has changed to what may be another offer's.
 */
export function followFiles(files, kept = {}, saidIn) {
  const isReplaced = ({ origin, file }) => origin in kept && kept[origin].file !== file;
  const own = files.filter(({ isOwn }) => isOwn);
  const printed = { ...kept };
  for (const { origin, file, findings } of own) printed[origin] = { file, said: saidIn(findings) };
  return {
    printed,
    replacements: own
      .filter(isReplaced)
      .map(({ origin }) => ({ before: kept[origin].said, now: printed[origin].said })),
    hasStranger: files.some((each) => !each.isOwn && isReplaced(each)),
  };
}
