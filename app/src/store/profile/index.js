import { appWoke } from '../events';
import { STORED_PROFILE, profileSlice } from './profileSlice';

// What only later screens use is imported from its own file, so that the web's first script leaves it out.
export * from './deleteProfile';
export * from './profileSlice';
export * from './selectors';

export const profileArea = {
  slices: [profileSlice],
  stored: { profile: STORED_PROFILE },
  listen: (startListening) =>
    startListening({
      predicate: (action) => appWoke.match(action) && action.payload === 'start',
      effect: (action, { extra }) => extra.documents.sweepPickedCopies(),
    }),
};
