import {darkColors, lightColors} from './colors';

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map(start => {
    const share = parseInt(hex.slice(start, start + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, ground: string): number {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const tones = ['accent', 'good', 'warning', 'bad', 'quiet'] as const;
const fills = ['fill', 'goodFill', 'warningFill', 'badFill'] as const;

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s theme', (_, colors) => {
  test.each(tones)('%s text can be read on its tint', tone => {
    expect(contrast(colors[tone], colors.tint[tone])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(tones)('%s text can be read on the page and on a card', tone => {
    expect(contrast(colors[tone], colors.background)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors[tone], colors.card)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(tones)('quiet text can be read on the %s tint', tone => {
    expect(contrast(colors.quiet, colors.tint[tone])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(fills)('white text can be read on %s', fill => {
    expect(contrast(colors.onFill, colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test('a soft button can be read', () => {
    expect(contrast(colors.accent, colors.raised)).toBeGreaterThanOrEqual(4.5);
  });
});
