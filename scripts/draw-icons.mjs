// Renders the app's icons from one drawing: a road that winds between two cities.
import sharp from 'sharp';

const CANVAS = '#09090B';
const MARK = `
  <g fill="none" stroke-linecap="round">
    <path d="M-190 210H105a105 105 0 0 0 0-210H-105a105 105 0 0 1 0-210H190" stroke="#38BDF8" stroke-width="104"/>
    <path d="M-60 210H105a105 105 0 0 0 0-210H-105a105 105 0 0 1 0-210H70" stroke="${CANVAS}" stroke-width="14" stroke-dasharray="38 52"/>
  </g>
  <g stroke="${CANVAS}" stroke-width="18">
    <circle cx="-190" cy="210" r="92" fill="#F4F4F5"/>
    <circle cx="190" cy="-210" r="92" fill="#FB923C"/>
  </g>
  <g fill="${CANVAS}"><circle cx="-190" cy="210" r="32"/><circle cx="190" cy="-210" r="32"/></g>`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 1.15, isOpaque: true },
  // Android crops this one to the middle two thirds.
  { name: 'mark', size: 1024, scale: 0.8 },
  { name: 'favicon', size: 96, scale: 1.5, isOpaque: true },
];

for (const { name, size, scale, isOpaque } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024"><g transform="scale(${scale})">${MARK}</g></svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .flatten(isOpaque ? { background: CANVAS } : false)
    .png({ compressionLevel: 9 })
    .toFile(`mobile/assets/${name}.png`);
}
