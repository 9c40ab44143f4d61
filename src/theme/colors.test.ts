import { darkColors, getTint, lightColors } from './colors';
import { brandColors, posterColors } from './posterColors';

/** Returns the RGB channels of `color`, composited over `backdrop` when it has an alpha channel. */
function getChannels(color: string, backdrop = color): number[] {
  const readChannel = (hex: string, index: number) =>
    parseInt(hex.slice(1 + 2 * index, 3 + 2 * index) || 'FF', 16) / 255;
  const alpha = readChannel(color, 3);
  return [0, 1, 2].map(
    index =>
      alpha * readChannel(color, index) +
      (1 - alpha) * readChannel(backdrop, index),
  );
}

function getLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(
  foreground: string,
  background: string,
  backdrop?: string,
) {
  const luminances = [
    getLuminance(getChannels(foreground)),
    getLuminance(getChannels(background, backdrop)),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  const textTones = [
    'text',
    'textSecondary',
    'primary',
    'success',
    'warning',
    'danger',
    'info',
  ] as const;

  it.each(textTones)('has readable %s on every ground', tone => {
    for (const ground of [
      colors.background,
      colors.card,
      colors.surface,
      colors.primaryTint,
      colors.mutedFill,
    ]) {
      expect(getContrast(colors[tone], ground)).toBeGreaterThanOrEqual(4.5);
    }
  });

  it.each(Object.entries(colors.accents))(
    'has a readable %s accent on its own tint',
    (__, accent) => {
      expect(
        getContrast(accent, getTint(accent), colors.card),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each([
    ['onPrimary', 'primary'],
    ['onDanger', 'danger'],
  ] as const)('has readable %s on %s', (foreground, background) => {
    expect(
      getContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has readable captions at the lightest point of the hero gradient', () => {
    expect(
      getContrast(colors.hero.caption, colors.hero.gradientEnd),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('has a visible input outline', () => {
    expect(getContrast(colors.inputBorder, colors.card)).toBeGreaterThanOrEqual(
      3,
    );
  });
});

it.each(Object.entries(brandColors))(
  'has a %s brand color that is readable on white',
  (_, color) => {
    expect(getContrast(color, posterColors.paper)).toBeGreaterThanOrEqual(4.5);
  },
);

it('keeps white poster text readable on the panel over white artwork', () => {
  expect(
    getContrast(posterColors.paper, posterColors.darkPanel, posterColors.paper),
  ).toBeGreaterThanOrEqual(4.5);
});
