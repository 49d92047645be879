import { createSlice } from '@reduxjs/toolkit';

/**
 * - `question`: `{act, reason, name}`, an act that waits for the user's yes.
 * - `endings`: the acts that can still be undone, oldest first, as `{id, act, complexIds, names,
 *   stages, count, snapshot}`. `count` is how many alerts it ended.
 */
export const actsSlice = createSlice({
  name: 'acts',
  initialState: { question: null, endings: [] },
  reducers: {
    questionAsked: (acts, { payload: question }) => ({ ...acts, question }),
    questionClosed: (acts) => ({ ...acts, question: null }),
    endingAdded: (acts, { payload }) => ({ ...acts, endings: [...acts.endings, payload] }),
    endingsExpired: (acts, { payload: ids }) => ({
      ...acts,
      endings: acts.endings.filter(({ id }) => !ids.includes(id)),
    }),
  },
});

export const { questionAsked, questionClosed, endingAdded, endingsExpired } = actsSlice.actions;

export const selectQuestion = (state) => state.acts.question;
export const selectEndings = (state) => state.acts.endings;
