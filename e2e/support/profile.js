import { setTimeout as sleep } from 'node:timers/promises';
import { QUESTIONS } from '../../core/index.js';

// The app takes a second press on one spot within half a second for a slip of the finger.
const BETWEEN_PRESSES_MS = 550;
const SAME_SPOT_PX = 48;
let last = { x: 0, y: 0, at: 0 };

export async function tap(target) {
  await target.hover();
  const box = await target.evaluate((element) => element.getBoundingClientRect().toJSON());
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  if (Math.hypot(x - last.x, y - last.y) < SAME_SPOT_PX) {
    await sleep(Math.max(0, last.at + BETWEEN_PRESSES_MS - performance.now()));
  }
  await target.click();
  last = { x, y, at: performance.now() };
}

export const press = (scope, name) => tap(scope.getByRole('button', { name, exact: true }));

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** One object for each question, from a field's label to text, a yes or no, or `{option}`. */
const ANSWERS = {
  birth: { 'Date of birth': '1991.10.17' },
  residence: {
    'Province or metropolitan city': { option: '서울' },
    'Living there since': '20180423',
  },
  head: { 'Head on the resident register': true },
  homes: { 'Owns a home now': false, 'Owned one in the past': false },
  marriage: { 'Married now': true, 'Marriage registered on': '2022년 5월 14일' },
  family: {
    Dependants: '2',
    'Children under 19': '1',
    "Youngest child's date of birth": '2023-8-9',
    'Expecting a child': false,
  },
  account: {
    'Has an account': true,
    'Opened on': '2019.11.27',
    'Recognised payments': '83',
    'Total paid in': '1,537만',
  },
  win: { 'A win by anyone in the household': false },
};

export async function answer(page, answers) {
  for (const [name, value] of Object.entries(answers)) {
    if (typeof value === 'string') await field(page, name).fill(value);
    else if (value.option) await page.getByRole('combobox', { name }).selectOption(value.option);
    else {
      const group = page.getByRole('radiogroup', { name });
      await tap(group.getByRole('radio', { name: value ? 'Yes' : 'No' }));
    }
  }
}

/** Goes through the open check to its result. */
export async function completeCheck(page, changes) {
  for (const question of QUESTIONS) {
    await answer(page, { ...ANSWERS, ...changes }[question]);
    await press(page, question === QUESTIONS.at(-1) ? 'Finish' : 'Next');
  }
  await page.getByRole('button', { name: 'See them on the calendar' }).waitFor();
}

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** For a device's `prepare`: it starts with this profile saved. */
export const withProfile = (saved) => (page) =>
  page.addInitScript(
    (state) => {
      if (localStorage.getItem('aptcal.profile')) return;
      localStorage.setItem('aptcal.profile', JSON.stringify({ version: 1, state }));
    },
    { saved },
  );
