import { useOpenLink } from './useOpenLink';

/** Opens a complex's original announcement in a new tab. */
export function useOpenAnnouncement() {
  const openLink = useOpenLink();
  return ({ announcementUrl }) => openLink(announcementUrl);
}
