/**
 * An init script. Playwright's clicks come so fast that two in one place would be a double tap, so
 * each is dated a second later. A real double click keeps its timing.
 */
export function spaceClicks() {
  let added = 0;
  addEventListener(
    'click',
    (event) => {
      if (event.detail < 2) added += 1000;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + added });
    },
    true,
  );
}
