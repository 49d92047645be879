import { STORED_PROFILE, profileSlice } from './profileSlice';

export * from './profileSlice';

export const profileArea = { slices: [profileSlice], stored: { profile: STORED_PROFILE } };
