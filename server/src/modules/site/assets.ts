import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getIconData, iconToHTML, iconToSVG } from '@iconify/utils';

import { SERVER_DIRECTORY } from '../../paths.js';
import type { WebsiteDesign } from '../website/schemas.js';

const require = createRequire(import.meta.url);

export const VIEWS_DIRECTORY = path.join(SERVER_DIRECTORY, 'views');

/** The fonts that views/styles/base.css names, by their file name under /site-fonts. */
export const FONT_PATHS = new Map(
  Object.entries({
    'inter.woff2': 'inter/files/inter-latin',
    'fraunces.woff2': 'fraunces/files/fraunces-latin',
    'devanagari.woff2':
      'noto-sans-devanagari/files/noto-sans-devanagari-devanagari',
    'gujarati.woff2': 'noto-sans-gujarati/files/noto-sans-gujarati-gujarati',
  }).map(([fileName, packagePath]) => [
    fileName,
    require.resolve(`@fontsource-variable/${packagePath}-wght-normal.woff2`),
  ]),
);

function readStyles(...names: string[]): string {
  return names
    .map(name =>
      readFileSync(
        path.join(VIEWS_DIRECTORY, 'styles', `${name}.css`),
        'utf8',
      ).replace(/\s+/g, ' '),
    )
    .join('');
}

export const STYLES: Record<WebsiteDesign | 'notFound', string> = {
  classic: readStyles('base', 'sections', 'enquiry', 'classic'),
  elegant: readStyles('base', 'sections', 'enquiry', 'elegant'),
  modern: readStyles('base', 'sections', 'enquiry', 'modern'),
  notFound: readStyles('base', 'notFound'),
};

const iconSet = require('@iconify-json/ion/icons.json') as Parameters<
  typeof getIconData
>[0];

/** Returns the decorative inline SVG of an Ionicons glyph, the icon set of the app. */
export function renderIcon(name: string): string {
  const icon = getIconData(iconSet, name);
  if (!icon) {
    throw new Error(`Ionicons has no icon named "${name}"`);
  }
  const { body, attributes } = iconToSVG(icon);
  return iconToHTML(body, {
    ...attributes,
    class: 'icon',
    'aria-hidden': 'true',
  });
}
