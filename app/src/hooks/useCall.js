import { openDialler } from '../services/webLinks';
import { useCopy } from './useCopy';

/** Dials a number, or copies it on a device that cannot. */
export function useCall() {
  const copy = useCopy();
  return (phone) => openDialler(phone).catch(() => copy(phone));
}
