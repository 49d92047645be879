/** The screens by route name. A phone has them all from the start. */
export * as later from './laterScreens';
