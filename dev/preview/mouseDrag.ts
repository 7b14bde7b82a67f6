const DRAG_THRESHOLD_PIXELS = 10;

/** A browser ends a mouse drag with a click, whereas a swipe on a phone presses nothing. */
export function suppressClickAfterDrag(): void {
  let pointerDownX = 0;

  function suppressDragClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    if (isPointerClick && Math.abs(event.clientX - pointerDownX) > DRAG_THRESHOLD_PIXELS) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', event => (pointerDownX = event.clientX), { capture: true });
  window.addEventListener('click', suppressDragClick, { capture: true });
}
