import assert from 'node:assert/strict';

/** Waits until each text is on screen within `scope`. */
export async function sees(scope, ...texts) {
  for (const text of texts) await scope.getByText(text).filter({ visible: true }).first().waitFor();
}

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Waits until the elements' first lines are `expected`, in their order on screen. */
export async function listsInOrder(locator, expected) {
  const read = () =>
    locator.evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.innerText.split('\n')[0]),
    );
  for (let tries = 0; tries < 100 && String(await read()) !== String(expected); tries++) {
    await locator.page().waitForTimeout(100);
  }
  assert.deepEqual(await read(), expected);
}

/** Where an element is once every reply has come, since any of them may move it. */
export async function restingBox(locator) {
  await locator.waitFor();
  await locator.page().rest();
  return locator.boundingBox();
}

/** Two presses on one spot, whatever lies there by the second. */
export async function doubleTap(locator) {
  await locator.hover();
  const { x, y, width, height } = await restingBox(locator);
  await locator.page().mouse.click(x + width / 2, y + height / 2, { clickCount: 2, delay: 40 });
}

/** Drags the pointer by `distance` pixels, across an element's middle or `from` it. */
export async function swipe(locator, distance, { from = 'side' } = {}) {
  await locator.hover();
  const { x, y, width, height } = await restingBox(locator);
  const { mouse } = locator.page();
  const [startX, middleY] = [x + width / 2 - (from === 'side' ? distance / 2 : 0), y + height / 2];
  await mouse.move(startX, middleY);
  await mouse.down();
  await mouse.move(startX + distance, middleY, { steps: 12 });
  await mouse.up();
}
