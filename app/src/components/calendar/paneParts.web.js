import { deferComponents } from '../common/deferComponents';

export const paneParts = deferComponents(() => import('../complex/ComplexDetail'));
