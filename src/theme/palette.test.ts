import { darkPalette, lightPalette } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('contrast is measured as WCAG defines it', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  expect(contrast(['#777777', '#FFFFFF'])).toBeCloseTo(4.48);
});

describe.each([lightPalette, darkPalette])('the $scheme palette', (palette) => {
  const { page, card, raised, field, well, ink, inkMuted, inkHint, accent } = palette;
  const tones = Object.values(palette.tones);

  test('text reaches 4.5 on every ground that it is drawn on', () => {
    const text = [
      ...pairs([ink, inkMuted, inkHint, ...tones.map((tone) => tone.ink)], [page, card, raised, field, well]),
      ...tones.flatMap((tone) => pairs([tone.ink, ink, inkMuted], [tone.tint])),
      [palette.onAccent, accent],
      [palette.white, palette.strip],
    ];
    expect(text.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  test('controls reach 3 on the page and on a card', () => {
    expect(pairs([accent, palette.outline], [page, card]).filter((pair) => contrast(pair) < 3)).toEqual([]);
  });
});
