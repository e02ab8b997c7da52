/** Runs in the page, so it can use nothing from outside itself. Says what is wrong within `root`. */
export function layoutFaults(root: Element): string[] {
  const faults: string[] = [];
  const shown = [...root.querySelectorAll<HTMLElement>('*')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true }),
  );

  const CONTROLS =
    'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  for (const control of shown.filter((element) => element.matches(CONTROLS))) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    // The two exceptions that LOOK.md explains.
    const leastWidth = control.matches(
      '[aria-label=Calendar] [aria-label*=":"], [aria-label=Calendar] [role=radio]',
    )
      ? 39
      : 48;
    const leastHeight = /^[AP]M$/.test(name) ? 38 : 48;
    if (Math.round(width) < leastWidth || Math.round(height) < leastHeight)
      faults.push(`“${name}” is a target of ${width} by ${height}`);
  }

  const range = document.createRange();
  for (const element of shown) {
    const texts = [...element.childNodes].filter((node) => node instanceof Text);
    // A row's excerpt of a note is meant to be cut short.
    if (texts.length === 0 || element.matches('textarea, [data-testid=excerpt]')) continue;

    // Text keeps within all that holds it, up to a row that scrolls sideways.
    let [left, right, bottom] = [-Infinity, Infinity, innerHeight];
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(box);
      if (overflowX === 'auto' && overflowY === 'hidden') break;
      if (overflowY === 'auto') bottom = Infinity;
      if (display === 'contents') continue;
      const edges = box.getBoundingClientRect();
      [left, right] = [Math.max(left, edges.left), Math.min(right, edges.right)];
    }

    for (const text of texts) {
      for (const { 0: word, index } of text.data.matchAll(/[+−]?\d[\d.,:]*\d|\p{L}+|\d/gu)) {
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = [...range.getClientRects()];
        // Only a path, or a run of letters longer than any word, may break.
        const couldFit = /\d/.test(word) || (word.length < 20 && text.data[index - 1] !== '/');
        if (couldFit && new Set(lines.map(({ top }) => top)).size > 1)
          faults.push(`“${word}” breaks across lines`);
        if (lines.some((line) => line.left < left - 1 || line.right > right + 1))
          faults.push(`“${word}” overflows sideways`);
        if (lines.some((line) => line.bottom > bottom))
          faults.push(`“${word}” is below the screen, and does not scroll`);
      }
    }
  }
  return [...new Set(faults)];
}
