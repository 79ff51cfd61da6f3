import fc from 'fast-check';
import sharp from 'sharp';
import type { SheetPoint } from '../../../../shared/domain/geometry/points';

export const WALL_STYLES = [
  'solid',
  'grey',
  'hatched',
  'heavy lines',
  'thin lines',
] as const;
export const COPIES = ['clean', 'scan', 'blueprint'] as const;

export interface Manner {
  readonly walls: (typeof WALL_STYLES)[number];
  readonly copy: (typeof COPIES)[number];
}

/** Left, top, right, bottom, in metres. */
type Rect = readonly [number, number, number, number];

const FILLS = {
  solid: 'black',
  grey: '#aaa',
  hatched: 'url(#hatch)',
  'heavy lines': 'white',
  'thin lines': 'white',
};
const THIN = 0.012;
const SIDE = 17;

const rect = ([left, top, right, bottom]: Rect, paint = '') =>
  `<rect x="${left}" y="${top}" width="${right - left}" height="${bottom - top}" ${paint}/>`;

/** A furnished, dimensioned house as a PNG, with a tap and the true area for each room. */
export async function inventPlan(seed: number, { walls, copy }: Manner) {
  const dice = fc.sample(fc.noBias(fc.integer({ min: 0, max: 1e6 })), {
    seed,
    numRuns: 1009,
  });
  let thrown = 0;
  const between = (least: number, most: number) =>
    least + ((most - least) * dice[thrown++ % dice.length]) / 1e6;
  const chance = (odds: number) => between(0, 1) < odds;

  const [width, height] = [between(9, 12), between(6.5, 8.5)];
  const [outer, inner] = [between(0.16, 0.34), between(0.1, 0.15)];
  const pen =
    walls === 'solid'
      ? 0
      : walls === 'thin lines'
        ? THIN
        : between(0.022, 0.03);
  const spine = between(0.42, 0.58) * height;
  const rooms = [
    [0, spine],
    [spine + inner, height],
  ].flatMap(([top, bottom]) => {
    const cuts = [
      -inner,
      between(0.22, 0.4) * width,
      between(0.6, 0.78) * width,
      width,
    ];
    return [0, 1, 2].map((i): Rect => [
      cuts[i] + inner,
      top,
      cuts[i + 1],
      bottom,
    ]);
  });
  // The first room loses a corner to an angled wall.
  const splay = chance(0.5) ? between(0.7, 1) : 0;

  const floors: string[] = [];
  const openings: string[] = [];
  const fittings: string[] = [];
  rooms.forEach(([left, top, right, bottom], i) => {
    const isBack = top === 0;
    const door = between(0.72, 0.92);
    const jambs = (x: number, y: number, long: number, deep: number) =>
      `${rect([x, y - pen, x + long, y + deep + pen], 'fill="white" stroke="none"')}<path d="M${x} ${y}v${deep}m${long} 0v${-deep}" stroke-width="${pen}"/>`;
    const swing = `<path d="M0 0V${door}h0.04V0M0 ${door}A${door} ${door} 0 0 0 ${door} 0"/>`;
    if (i % 3 > 0) {
      const hinge = top + (chance(0.5) ? 0.1 : between(0.4, 1.2));
      openings.push(
        `<g transform="matrix(0 1 1 0 ${left} ${hinge})">${jambs(0, -inner, door, inner)}${chance(0.85) ? swing : ''}</g>`,
      );
    }
    const glass = between(0.6, 0.4 * (right - left));
    const [x, y] = [
      right - glass - between(0.2, 0.3),
      isBack ? -outer : bottom,
    ];
    openings.push(
      jambs(x, y, glass, outer),
      rect([x, y, x + glass, y + outer]),
      `<path d="M${x} ${y + outer / 2}h${glass}"/>`,
    );

    if (chance(0.3)) {
      const tile = between(0.15, 0.45);
      for (let at = left + tile; at < right; at += tile) {
        floors.push(`<path d="M${at} ${top}V${bottom}"/>`);
      }
      for (let at = top + tile; at < bottom; at += tile) {
        floors.push(`<path d="M${left} ${at}H${right}"/>`);
      }
    }
    if (chance(0.5)) {
      fittings.push(
        rect([left + 1, bottom - 0.6, right, bottom]),
        rect(
          [right - 0.8, bottom - 0.5, right - 0.25, bottom - 0.1],
          'rx="0.06"',
        ),
      );
    } else if (right - left > 3) {
      fittings.push(
        rect([right - 1.9, bottom - 2, right - 0.5, bottom - 0.05]),
        rect([right - 1.75, bottom - 0.5, right - 0.65, bottom - 0.15]),
      );
    }
    const [middleX, middleY] = [(left + right) / 2, (top + bottom) / 2];
    const letter =
      'h0.09v0.08h-0.09v0.08h0.09m0.04 0l0.05 -0.16l0.05 0.16m0.04 -0.16';
    fittings.push(
      `<path d="M${middleX - 0.4} ${middleY - 0.3}${letter.repeat(3)}" stroke-width="0.018"/>`,
      rect([middleX - 0.3, middleY - 0.05, middleX + 0.3, middleY + 0.17]),
    );
  });
  const mitre = outer * Math.tan(Math.PI / 8);
  const shell = `M${-outer} ${splay ? splay - mitre : -outer}L${splay ? splay - mitre : -outer} ${-outer}H${width + outer}V${height + outer}H${-outer}Z`;
  const holes = rooms.map(([left, top, right, bottom], i) => {
    const cut = i === 0 ? splay : 0;
    return `M${left} ${top + cut}l${cut} ${-cut}H${right}V${bottom}H${left}Z`;
  });
  const notes = `<path d="M-1.5 ${between(0.15, 0.35) * height}H${width + 1.5}M0 -1.2H${width}M0 -1.4v0.9M${width} -1.4v0.9"/><path d="M${between(0.45, 0.55) * width} -2V${height + 2}" stroke-dasharray="0.6 0.1 0.1 0.1"/>`;

  const skew =
    copy === 'clean' ? (chance(0.3) ? between(0, 90) : 0) : between(-3, 3);
  const size = Math.round(SIDE / between(0.008, 0.014));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${SIDE} ${SIDE}">
    <pattern id="hatch" width="70" height="70" patternUnits="userSpaceOnUse" patternTransform="rotate(45) scale(0.001)"><path d="M0 0h70v70H0" fill="white"/><path d="M0 35h70" stroke="black" stroke-width="10"/></pattern>
    <rect width="100%" height="100%" fill="white"/>
    <g transform="translate(${SIDE / 2} ${SIDE / 2}) rotate(${skew}) translate(${-width / 2} ${-height / 2})" fill="none" stroke="black" stroke-width="${THIN}">
      <g stroke="#888">${floors.join('')}</g>
      <path d="${shell}${holes.join('')}" fill-rule="evenodd" fill="${FILLS[walls]}" stroke-width="${pen}"/>
      ${openings.join('')}${fittings.join('')}${notes}
    </g></svg>`;

  const drawn = sharp(Buffer.from(svg)).greyscale();
  const pixels = await (copy === 'clean' ? drawn : drawn.blur(0.7))
    .raw()
    .toBuffer();
  if (copy !== 'clean') {
    const [ink, paper] = copy === 'scan' ? [40, 225] : [230, 70];
    for (let i = 0, grain = seed + 1; i < pixels.length; i++) {
      grain = (grain * 48271) % 2147483647;
      const shadow = (12 * (i % size)) / size;
      pixels[i] =
        ink + ((paper - ink) * pixels[i]) / 255 - shadow + (grain % 17) - 8;
    }
  }

  const scale = SIDE / size;
  const [cos, sin] = [
    Math.cos((skew * Math.PI) / 180),
    Math.sin((skew * Math.PI) / 180),
  ];
  return {
    png: await sharp(pixels, {
      raw: { width: size, height: size, channels: 1 },
    })
      .png({ compressionLevel: 0 })
      .toBuffer(),
    scale,
    rooms: rooms.map(([left, top, right, bottom], i) => {
      const x = left + between(0.3, 0.7) * (right - left) - width / 2;
      const y = top + between(0.3, 0.7) * (bottom - top) - height / 2;
      const tap: SheetPoint = [
        (SIDE / 2 + x * cos - y * sin) / scale,
        (SIDE / 2 + x * sin + y * cos) / scale,
      ];
      return {
        tap,
        area: (right - left) * (bottom - top) - (i === 0 ? splay ** 2 / 2 : 0),
      };
    }),
  };
}
