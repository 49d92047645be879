/** The column that every page and list keeps to, also on a wide screen. */
export const pageColumn = ({ pageWidth, gutter }) => ({
  width: '100%',
  maxWidth: pageWidth,
  alignSelf: 'center',
  paddingLeft: gutter,
  paddingRight: gutter,
});
