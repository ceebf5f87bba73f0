import { darkColors, lightColors, tones, type ColorRole } from './palette';

function luminance(hex: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const inks: ColorRole[] = [
  'text',
  'textSecondary',
  'link',
  'successText',
  'warningText',
  'dangerText',
];
const grounds: ColorRole[] = ['page', 'card', 'selected'];
const pairs: { ink: ColorRole; fill: ColorRole }[] = [
  ...inks.flatMap(ink => grounds.map(fill => ({ ink, fill }))),
  ...Object.values(tones),
  { ink: 'onButton', fill: 'button' },
  { ink: 'onButton', fill: 'dangerButton' },
  { ink: 'mapLabel', fill: 'mapLand' },
];

it.each(Object.entries({ light: lightColors, dark: darkColors }))(
  'keeps a text contrast of 4.5 when %s',
  (_, colors) => {
    const tooFaint = pairs.filter(({ ink, fill }) => {
      const ratio =
        (luminance(colors[ink]) + 0.05) / (luminance(colors[fill]) + 0.05);
      return Math.max(ratio, 1 / ratio) < 4.5;
    });
    expect(tooFaint).toEqual([]);
  },
);
