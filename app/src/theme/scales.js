import { Platform } from 'react-native';

export const font = Platform.select({
  web: 'Inter, Apple SD Gothic Neo, Noto Sans CJK KR, Malgun Gothic, sans-serif',
  default: 'Inter',
});

const face = (fontSize, lineHeight, fontWeight) => ({
  fontFamily: font,
  fontSize,
  lineHeight,
  fontWeight,
});

/** Every size of text in the app. */
export const type = {
  title: face(24, 31, '800'),
  figure: face(20, 27, '800'),
  heading: face(16, 22, '700'),
  // Below 16, a phone's browser zooms in on a field.
  field: face(16, undefined, '400'),
  strong: face(15, 21, '700'),
  body: face(14, 21, '400'),
  note: face(12, 17, '400'),
  label: face(12, 17, '700'),
  caption: face(11, 16, '600'),
  tiny: face(10, 14, '700'),
};

export const space = {
  none: 0,
  hair: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 10,
  xl: 12,
  xxl: 16,
  section: 24,
};

/** One of `type` for styled-components, which needs units, and a list of fonts quoted whole. */
export const styledType = (name) => {
  const { lineHeight, ...rest } = type[name];
  return { ...rest, fontFamily: `"${font}"`, ...(lineHeight && { lineHeight: `${lineHeight}px` }) };
};
