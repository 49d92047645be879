// A mouse drag ends in a click, so a swipe would also press the day or row that it began on.
const DRAG_DISTANCE = 20;

let pressedAtX = 0;

document.addEventListener('pointerdown', ({ clientX }) => (pressedAtX = clientX), true);
document.addEventListener(
  'click',
  (event) => {
    // A click from the keyboard or a screen reader has no pointer behind it.
    const isDrag =
      event.detail > 0 &&
      event.pointerType === 'mouse' &&
      Math.abs(event.clientX - pressedAtX) > DRAG_DISTANCE;
    if (!isDrag) return;
    event.stopPropagation();
    // Or a checkbox that was dragged would flip back.
    event.preventDefault();
  },
  true,
);
