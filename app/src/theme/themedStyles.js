import { rememberingByIdentity } from '@aptcal/core';
import { useTheme } from 'styled-components/native';
import { createSheet } from './createSheet';

/**
 * A hook giving one style sheet for each theme. It is only for the calendar's screen and for parts
 * drawn by the dozen, such as chips and list rows, where a styled component for each element would
 * double the work. They draw with LightView and LightText. Everything else is a styled component.
 */
export function themedStyles(describe) {
  const sheetFor = rememberingByIdentity((theme) => {
    const sheet = createSheet(describe(theme));
    // That is how the web's light parts tell an entry from a computed style.
    Object.values(sheet).forEach(Object.freeze);
    return sheet;
  });
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
