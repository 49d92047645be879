import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

const APP = 'minwon24apk://';
const STORE_PAGE = Platform.select({
  ios: 'https://apps.apple.com/kr/app/id586454505',
  default: 'https://play.google.com/store/apps/details?id=kr.go.minwon.m',
});

/** 정부24, or its store page. Trying the scheme needs no line in the manifest, as asking would. */
export const openGovernmentApp = () => openURL(APP).catch(() => openURL(STORE_PAGE));
