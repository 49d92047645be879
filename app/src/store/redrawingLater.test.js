import { openTestStore } from '../../test/testStore';
import { redrawingLater } from './redrawingLater';
import { selectStarredIds, starComplex } from './watch';

async function openWithHeldFrame() {
  let drawFrame;
  const frame = new Promise((resolve) => (drawFrame = resolve));
  const { store } = await openTestStore({ whenDrawn: () => frame });
  const heard = [];
  store.subscribe(() => heard.push(selectStarredIds(store.getState())));
  return { store, heard, drawFrame: () => (drawFrame(), frame) };
}

test('a held change is made at once, and the screens hear of it after the frame', async () => {
  const { store, heard, drawFrame } = await openWithHeldFrame();
  expect(store.dispatch(redrawingLater(starComplex('applyhome-1')))).toBe(true);
  expect(selectStarredIds(store.getState())).toEqual(['applyhome-1']);
  expect(heard).toEqual([]);
  await drawFrame();
  expect(heard.at(-1)).toEqual(['applyhome-1']);
});

test('a thunk that throws holds back nothing after it', async () => {
  const { store, heard } = await openWithHeldFrame();
  const fail = () => {
    throw new Error('Broken');
  };
  expect(() => store.dispatch(redrawingLater(fail))).toThrow('Broken');
  store.dispatch(starComplex('applyhome-1'));
  expect(heard[0]).toEqual(['applyhome-1']);
});
