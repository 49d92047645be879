import { WebLinkField } from '@aptcal/core';
import { Linking } from 'react-native';
import * as v from 'valibot';

export const openWebLink = async (url) => Linking.openURL(v.parse(WebLinkField, url));
