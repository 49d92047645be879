export { formatWon } from '@aptcal/core';
