import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';

const ICON = readFileSync('assets/icon.svg', 'utf8');
const GROUND = '#2563EB';
const IOS = 'ios/Tallyrod/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

interface Icon {
  readonly path: string;
  readonly side: number;
  /** Room left on each side, as a share of the picture, for the system to cut its own shape. */
  readonly margin?: number;
  /** `square` fills the picture with the ground, and `none` leaves only the mark. */
  readonly ground?: 'square' | 'none';
}

const ICONS: Icon[] = [
  { path: 'desktop/public/icon-192.png', side: 192 },
  { path: 'desktop/public/icon-512.png', side: 512 },
  {
    path: 'desktop/public/icon-maskable-512.png',
    side: 512,
    margin: 0.06,
    ground: 'square',
  },
  // Xcode makes every other size from this one.
  { path: `${IOS}/AppIcon.appiconset/icon.png`, side: 1024, ground: 'square' },
  ...[2, 3].map(scale => ({
    path: `${IOS}/LaunchIcon.imageset/icon@${scale}x.png`,
    side: 96 * scale,
  })),
  ...Object.entries(DENSITIES).map(([density, scale]): Icon => ({
    path: `android/app/src/main/res/mipmap-${density}/ic_launcher_mark.png`,
    side: 108 * scale,
    margin: 0.185,
    ground: 'none',
  })),
];

function draw({ path, side, margin = 0, ground }: Icon) {
  const mark = ground ? ICON.replace(/<rect [^>]*>/, '') : ICON;
  const [edge, inside] = [margin * side, (1 - 2 * margin) * side];
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}"><svg x="${edge}" y="${edge}" width="${inside}" height="${inside}">${mark}</svg></svg>`,
    ),
  );
  mkdirSync(dirname(path), { recursive: true });
  // The App Store refuses an icon with an alpha channel.
  return picture
    .flatten(ground === 'square' && { background: GROUND })
    .toFile(path);
}

Promise.all(ICONS.map(draw));
