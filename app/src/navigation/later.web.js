import { deferComponents } from '../components/common/deferComponents';

export const later = deferComponents(() => import('./laterScreens'));
