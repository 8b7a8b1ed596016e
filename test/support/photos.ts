import { createHash } from 'node:crypto';
import sharp from 'sharp';

/**
 * A portrait photo as a phone's camera saves it: lying on its side, with a tag that says so and
 * with its location. Upright, it is an arrow that points at a red band along the top.
 */
export function cameraPhoto({ label = '', width = 800 } = {}) {
  const upright = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 40" width="${width * 0.75}" height="${width}">
    <rect width="30" height="40" fill="#9ab" /><rect width="30" height="6" fill="#e00" />
    <path d="M15 8l9 11h-6v12h-6V19H6z" fill="#fff" />
    <text x="15" y="37" font-size="4" text-anchor="middle">${label}</text>
  </svg>`;
  return sharp(Buffer.from(upright))
    .rotate(-90)
    .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** Whether a `cameraPhoto`, given to sharp, has its red band across the top. */
export async function isUpright(image) {
  const pixels = await image.resize(10, 20, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 9].every((column) => pixels[column * 3] > 200 && pixels[column * 3 + 2] < 60);
}

/** Over 5 MB of fine grain, as hard to compress as gravel. Each seed gives another photo. */
export function grainyPhoto(seed) {
  const raw = { width: 1000, height: 750, channels: 3 };
  const grain = createHash('shake128', { outputLength: raw.width * raw.height * raw.channels });
  return sharp(grain.update(String(seed)).digest(), { raw })
    .resize(2000)
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
