import { readFile, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { rasterizeSvg } from '../../../content/artwork/pipeline/rasterize.js';
import {
  createSvgDocument,
  escapeXml,
  svg,
} from '../../../content/artwork/pipeline/svg.js';
import {
  getAccountPath,
  type MediaStorage,
} from '../../storage/mediaStorage.js';
import { hasFile } from '../../utils/files.js';
import { computeSha256 } from '../../utils/hashing.js';
import { enqueueImageOperation } from '../../utils/imageQueue.js';
import { createPalette, type Palette } from './palette.js';
import type { Site } from './site.js';
import { formatFundIdentity, formatPhoneNumber, formatRole } from './text.js';

const WIDTH = 1200;
const HEIGHT = 630;
const PHOTO = { left: 80, top: 145, size: 340 };
const TEXT_LEFT = 490;
const TEXT_WIDTH = 640;
const LINE_GAP = 26;
const LONG_NAME_LENGTH = 30;

interface TextLine {
  text: string;
  font: string;
  color: string;
  maxHeight: number;
}

/** Changes whenever the image does, so that a messenger fetches it again. */
export function getShareImageVersion({ profile, content }: Site): string {
  return computeSha256(JSON.stringify([profile, content.language]))
    .toString('hex')
    .slice(0, 16);
}

function drawBackground({ brand, deep, bright }: Palette): string {
  const radius = PHOTO.size / 2;
  const center = `cx="${PHOTO.left + radius}" cy="${PHOTO.top + radius}"`;
  return svg`
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${deep}"/>
    <circle ${center} r="${radius + 130}" fill="${brand}" opacity="0.25"/>
    <circle ${center} r="${radius + 50}" fill="${brand}" opacity="0.55"/>
    <circle ${center} r="${radius + 4}" fill="${brand}" stroke="#FFFFFF" stroke-width="10"/>
    <path transform="translate(${PHOTO.left + radius} ${PHOTO.top + radius})" fill="none" stroke="#FFFFFF" stroke-width="12"
      d="M0-92C26-72 52-66 78-66V0C78 46 44 78 0 96C-44 78-78 46-78 0V-66C-52-66-26-72 0-92ZM-32 2L-8 26L36-24"/>
    <rect y="${HEIGHT - 14}" width="${WIDTH}" height="14" fill="${bright}"/>`;
}

/** Pango wraps the text and picks a bundled font for each script; the result shrinks to fit. */
async function renderTextLine({
  text,
  font,
  color,
  maxHeight,
}: TextLine): Promise<{ input: Buffer; height: number }> {
  const markup = `<span foreground="${color}">${escapeXml(text.replace(/[\p{Cc}\s]+/gu, ' '))}</span>`;
  const { data, info } = await sharp({
    text: {
      text: markup,
      font,
      width: TEXT_WIDTH,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .resize(TEXT_WIDTH, maxHeight, { fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { input: data, height: info.height };
}

async function renderTextLayers(
  { profile, content }: Site,
  { bright, pale }: Palette,
): Promise<OverlayOptions[]> {
  const lines: TextLine[] = [
    {
      text: profile.name,
      font: `Inter Bold ${profile.name.length > LONG_NAME_LENGTH ? 48 : 76}`,
      color: '#FFFFFF',
      maxHeight: 180,
    },
    {
      text: formatRole(profile, content.language),
      font: 'Inter Medium 36',
      color: pale,
      maxHeight: 100,
    },
    {
      text: profile.arn ? formatFundIdentity(profile.arn) : '',
      font: 'Inter Medium 26',
      color: pale,
      maxHeight: 70,
    },
    {
      text: formatPhoneNumber(profile.phone),
      font: 'Inter Bold 46',
      color: bright,
      maxHeight: 60,
    },
  ];
  // libvips refuses text that has nothing to draw.
  const visibleLines = lines.filter(line => /[\p{L}\p{N}]/u.test(line.text));
  const images = await Promise.all(visibleLines.map(renderTextLine));
  const blockHeight = images.reduce(
    (sum, image) => sum + image.height + LINE_GAP,
    -LINE_GAP,
  );
  let nextTop = Math.round((HEIGHT - blockHeight) / 2);
  return images.map(({ input, height }) => {
    const top = nextTop;
    nextTop += height + LINE_GAP;
    return { input, left: TEXT_LEFT, top };
  });
}

async function renderPhotoLayer(photoPath: string): Promise<OverlayOptions> {
  const { left, top, size } = PHOTO;
  const mask = Buffer.from(
    createSvgDocument(
      size,
      size,
      svg`<circle cx="${size / 2}" cy="${size / 2}" r="${size / 2}"/>`,
    ),
  );
  const photo = sharp(photoPath)
    .resize(size, size)
    .flatten({ background: '#FFFFFF' });
  return {
    input: await photo
      .composite([{ input: mask, blend: 'dest-in' }])
      .png()
      .toBuffer(),
    left,
    top,
  };
}

async function renderShareImage(
  site: Site,
  mediaStorage: MediaStorage,
): Promise<Buffer> {
  const { brandColor, photoPath } = site.profile;
  const palette = createPalette(brandColor);
  // This call also configures the bundled fonts, so it precedes the text.
  const background = await rasterizeSvg(
    createSvgDocument(WIDTH, HEIGHT, drawBackground(palette)),
  );
  const layers = await renderTextLayers(site, palette);
  if (photoPath) {
    layers.push(
      await renderPhotoLayer(mediaStorage.getAbsolutePath(photoPath)),
    );
  }
  return background.composite(layers).jpeg({ quality: 88 }).toBuffer();
}

async function removeEarlierVersions(currentPath: string): Promise<void> {
  const { dir: directory, base: currentName } = path.parse(currentPath);
  const earlierNames = (await readdir(directory)).filter(
    name => name.endsWith('.jpg') && name !== currentName,
  );
  await Promise.all(
    earlierNames.map(name => rm(path.join(directory, name), { force: true })),
  );
}

/** Returns the Open Graph image. It is rendered once for each version of the profile. */
export async function getShareImage(
  site: Site,
  mediaStorage: MediaStorage,
): Promise<Buffer> {
  const relativePath = getAccountPath(
    site.profile.accountId,
    'site',
    `${getShareImageVersion(site)}.jpg`,
  );
  const absolutePath = mediaStorage.getAbsolutePath(relativePath);
  if (!(await hasFile(absolutePath))) {
    await enqueueImageOperation(async () => {
      // A link that was just shared is fetched many times at once; only the first request renders.
      if (!(await hasFile(absolutePath))) {
        await mediaStorage.writeFile(
          relativePath,
          await renderShareImage(site, mediaStorage),
        );
        await removeEarlierVersions(absolutePath);
      }
    });
  }
  return readFile(absolutePath);
}
