import { createServices } from '../services';
import { createStore } from './createStore';

let opening;

/** The screens and the background task share one store, so that neither overwrites the other. */
export const openAppStore = () => (opening ??= createStore(createServices()));
