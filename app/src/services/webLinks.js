import { Linking } from 'react-native';

// Links come from feeds, so nothing that could run code or start another app gets through.
const ALLOWED = /^(https?|webcal):\/\/\S+$/;

export async function openWebLink(url) {
  if (!ALLOWED.test(url)) throw new Error('This kind of link is not opened.');
  return Linking.openURL(url);
}

/** Opens the dialler. Only digits are passed on, so a feed's text cannot hold a service code. */
export const openDialler = async (phone) => Linking.openURL(`tel:${phone.replace(/\D/g, '')}`);
