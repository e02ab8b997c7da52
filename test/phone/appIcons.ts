const drawings = {
  candles: 'M15 20v16M24 12v20M33 15v14M13.5 24h3v8h-3zM22.5 17h3v10h-3zM31.5 19h3v6h-3z',
  line: 'M11 32l9-10 7 6 10-12',
  coin: 'M24 12a12 12 0 1 0 .01 0M24 19l5 5-5 5-5-5z',
  bars: 'M13 13v22h23M20 29v-5M27 29V16M34 29v-9',
  bubble: 'M13 15h22v15H22l-6 5v-5h-3z',
  calendar: 'M13 15h22v20H13zM13 22h22M19 12v5M29 12v5',
  music: 'M21 31V15l13-2v16M21 31a3.5 3.5 0 1 0 0 .01M34 29a3.5 3.5 0 1 0 0 .01',
  page: 'M15 12h18v24H15zM20 19h8M20 24h8M20 29h4',
  sliders: 'M13 18h22M13 30h22M20 14v8M29 26v8',
};

export function drawIcon(drawing: keyof typeof drawings, ground: string) {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="96" height="96">' +
    `<rect width="48" height="48" rx="13" fill="${ground}"/>` +
    `<path d="${drawings[drawing]}" fill="none" stroke="#fff" stroke-width="2.6" ` +
    'stroke-linecap="round" stroke-linejoin="round"/></svg>';
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
