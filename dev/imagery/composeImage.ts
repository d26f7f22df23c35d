import fluentEmoji from '@iconify-json/fluent-emoji/icons.json';
import sharp from 'sharp';

/** The centre and edge colours of each background. */
const PALETTES: Record<string, [string, string]> = {
  brown: ['#D9A875', '#5A3620'],
  orange: ['#F08D4E', '#85201F'],
  blue: ['#93BCE4', '#1F3D66'],
  purple: ['#CB6FDB', '#321A5C'],
  green: ['#97D6A8', '#17523B'],
  pink: ['#F2AFC4', '#8A2F55'],
  amber: ['#F0CC6B', '#7A5212'],
  teal: ['#74D0C8', '#10464F'],
  violet: ['#B9A5F0', '#3B2A7C'],
  night: ['#5A6BB8', '#0F1330'],
};

/** An icon's centre as fractions of the canvas, and its size as a fraction of the width. */
type Slot = {x: number; y: number; size: number; angle: number};

type Format = {width: number; height: number; layouts: Slot[][]};

// A cover's subject stays above the lower third, where cards draw their text.
const FORMATS: Record<string, Format> = {
  cover: {
    width: 880,
    height: 660,
    layouts: [
      [
        {x: 0.5, y: 0.42, size: 0.42, angle: 0},
        {x: 0.23, y: 0.55, size: 0.19, angle: -14},
        {x: 0.77, y: 0.27, size: 0.17, angle: 12},
      ],
      [
        {x: 0.52, y: 0.41, size: 0.44, angle: -6},
        {x: 0.78, y: 0.56, size: 0.18, angle: 14},
        {x: 0.24, y: 0.33, size: 0.16, angle: -12},
      ],
      [
        {x: 0.47, y: 0.42, size: 0.43, angle: 5},
        {x: 0.75, y: 0.47, size: 0.22, angle: 10},
        {x: 0.22, y: 0.5, size: 0.14, angle: -18},
      ],
    ],
  },
  thumbnail: {
    width: 320,
    height: 320,
    layouts: [[{x: 0.5, y: 0.5, size: 0.68, angle: 0}]],
  },
  story: {
    width: 620,
    height: 1100,
    layouts: [
      [
        {x: 0.5, y: 0.44, size: 0.66, angle: -5},
        {x: 0.24, y: 0.64, size: 0.26, angle: -16},
        {x: 0.76, y: 0.24, size: 0.24, angle: 14},
      ],
    ],
  },
};

const icons: Record<string, {body: string} | undefined> = fluentEmoji.icons;

/** Renders a name of the form `format_palette_icon[_icon…]` as WebP. */
export async function composeImage(imageName: string): Promise<Buffer> {
  const [formatName = '', paletteName = '', ...iconNames] =
    imageName.split('_');
  const format = FORMATS[formatName];
  const palette = PALETTES[paletteName];
  const slots = format?.layouts[imageName.length % format.layouts.length];
  if (!format || !palette || !slots?.[0]) {
    throw new Error(`${imageName} has an unknown format or palette.`);
  }
  const layers = iconNames.map((iconName, index) =>
    renderIcon(iconName, slots[index], format),
  );
  return sharp(renderBackground(format, palette, slots[0]))
    .composite(layers.map(input => ({input})))
    .webp({quality: 82})
    .toBuffer();
}

function renderBackground(
  {width, height}: Format,
  [centreColor, edgeColor]: [string, string],
  subject: Slot,
): Buffer {
  const x = subject.x * width;
  const y = subject.y * height;
  const radius = subject.size * width * 0.64;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="light" cx="0.62" cy="0.26" r="0.95">
      <stop offset="0" stop-color="${centreColor}"/><stop offset="1" stop-color="${edgeColor}"/>
    </radialGradient>
    <filter id="blur" y="-200%" height="500%"><feGaussianBlur stdDeviation="${radius / 14}"/></filter>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" opacity="0.12"/>
    <ellipse cx="${x}" cy="${y + radius * 0.82}" rx="${radius * 0.7}" ry="${radius * 0.1}" opacity="0.3" filter="url(#blur)"/>
  </svg>`);
}

function renderIcon(
  iconName: string,
  slot: Slot | undefined,
  {width, height}: Format,
): Buffer {
  const icon = icons[iconName];
  if (!icon || !slot) {
    throw new Error(`Icon ${iconName} is unknown or has no slot.`);
  }
  const iconSize = fluentEmoji.width;
  const transform = [
    `translate(${slot.x * width} ${slot.y * height})`,
    `rotate(${slot.angle})`,
    `scale(${(slot.size * width) / iconSize})`,
    `translate(${-iconSize / 2} ${-iconSize / 2})`,
  ].join(' ');
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><g transform="${transform}">${icon.body}</g></svg>`,
  );
}
