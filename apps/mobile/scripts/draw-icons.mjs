// Draws every form of the app's icon. Run it after changing the drawing.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const blue = '#0066cc';
const android = 'android/app/src/main/res';
const ios = 'ios/CargoRide/Images.xcassets';

const vanSize = 24;
const van = `
  <path fill-rule="evenodd" d="
    M3.5 5.5 H15 Q16.2 5.5 17 6.5 L20 10.5 L21.6 11.2 Q22.5 11.6 22.5 12.7
    V15.5 Q22.5 16.5 21.5 16.5 H20.5 A3 3 0 0 0 14.5 16.5 H9.5
    A3 3 0 0 0 3.5 16.5 H2.5 Q1.5 16.5 1.5 15.5 V7.5 Q1.5 5.5 3.5 5.5 Z
    M13 7.2 V10.6 H17.9 L15.6 7.5 Q15.4 7.2 15 7.2 Z" />
  <circle cx="6.5" cy="16.5" r="2.1" />
  <circle cx="17.5" cy="16.5" r="2.1" />`;

// `fills` is the van's share of the width. Without `corner` it has no ground.
const icons = {
  'assets/logo.png': { px: 192, fills: 0.75, corner: '22%' },
  [`${ios}/AppIcon.appiconset/icon.png`]: {
    px: 1024,
    fills: 0.75,
    corner: '0',
  },
  [`${android}/mipmap-xxxhdpi/ic_launcher.png`]: {
    px: 192,
    fills: 0.75,
    corner: '22%',
  },
  [`${android}/mipmap-xxxhdpi/ic_launcher_foreground.png`]: {
    px: 432,
    fills: 0.5,
  },
  [`${android}/drawable-xxxhdpi/ic_notification.png`]: { px: 96, fills: 1 },
};

function draw({ px, fills, corner }) {
  const margin = (px * (1 - fills)) / 2;
  const scale = (px * fills) / vanSize;
  const ground = `<rect width="100%" height="100%" rx="${corner}" fill="${blue}" />`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}">
    ${corner ? ground : ''}
    <g fill="#fff" transform="translate(${margin} ${margin}) scale(${scale})">${van}</g>
  </svg>`;
}

for (const [name, icon] of Object.entries(icons)) {
  const file = path.join(import.meta.dirname, '..', name);
  const image = sharp(Buffer.from(draw(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (name.startsWith(ios)) image.removeAlpha();
  await mkdir(path.dirname(file), { recursive: true });
  await image.toFile(file);
}
