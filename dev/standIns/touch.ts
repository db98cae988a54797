const MAX_TAP_DISTANCE = 10;

/** A swipe on a phone is not also a tap, but a mouse drag in a browser ends in a click. */
export function suppressClicksAfterDrags(): void {
  let startX = 0;
  addEventListener("pointerdown", ({ clientX }) => (startX = clientX), { capture: true });
  addEventListener(
    "click",
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
