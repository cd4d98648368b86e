import sharp from 'sharp';

export function blankImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

export const somePhoto = () => blankImage().jpeg().toBuffer();
