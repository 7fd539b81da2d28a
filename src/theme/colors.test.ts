import { darkColors, darkTones, lightColors, lightTones } from './colors';

const WCAG_AA_RATIO = 4.5;
const PAGE_TEXT_COLORS = ['text', 'secondaryText', 'mutedText', 'primary', 'error', 'warningText'];
const TEXT_COLORS_BY_FILL = {
  background: PAGE_TEXT_COLORS,
  surface: PAGE_TEXT_COLORS,
  input: PAGE_TEXT_COLORS,
  highlight: PAGE_TEXT_COLORS,
  summary: ['text', 'onSelected'],
  statTile: ['text'],
  selected: ['onSelected'],
  button: ['onButton'],
  primary: ['onPrimary'],
  error: ['onError'],
  inverse: ['onInverse', 'inverseAction'],
};

function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast({ text, fill }) {
  const luminances = [text, fill].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances) < WCAG_AA_RATIO;
}

it.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('the %s palette meets WCAG AA for text', (_name, colors, tones) => {
  const pairs = Object.entries(TEXT_COLORS_BY_FILL).flatMap(([fill, texts]) =>
    texts.map((text) => ({ text: colors[text], fill: colors[fill] })),
  );

  expect([...pairs, ...Object.values(tones)].filter(hasLowContrast)).toEqual([]);
});
