import { Eta } from 'eta';

import type { Dependencies } from '../../dependencies.js';
import type { RawResponse } from '../../http/route.js';
import { LANGUAGES } from '../../schemas/common.js';
import { computeSha256 } from '../../utils/hashing.js';
import { STYLES, VIEWS_DIRECTORY, renderIcon } from './assets.js';
import {
  enquiryFormSchema,
  listInterests,
  type EnquiryError,
  type EnquiryForm,
} from './enquiry.js';
import { createPageModel, type PageModel } from './pageModel.js';
import { createPalette } from './palette.js';
import type { Site } from './site.js';
import { SITE_TEXT, fillText } from './text.js';

const eta = new Eta({
  views: VIEWS_DIRECTORY,
  cache: true,
  rmWhitespace: true,
});

interface PageState {
  isPreview?: boolean;
  isEnquirySent?: boolean;
  form?: EnquiryForm;
  errors?: EnquiryError[];
}

function createStyleSheet(brandColor: string | null, styles: string): string {
  const variables = Object.entries(createPalette(brandColor)).map(
    ([name, color]) => `--${name}:${color}`,
  );
  return `:root{${variables.join(';')}}${styles}`;
}

/** Allows no script at all, and no style but the page's own sheet. */
function createContentSecurityPolicy(
  publicUrl: string,
  styleSheet: string,
): string {
  const { origin } = new URL(publicUrl);
  return [
    "default-src 'none'",
    `style-src 'sha256-${computeSha256(styleSheet).toString('base64')}'`,
    `img-src 'self' ${origin}`,
    "font-src 'self'",
    `form-action 'self' ${origin}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Returns schema.org JSON-LD in which no `<` can end the script element. */
function serializeStructuredData({
  site,
  description,
  photoUrl,
  logoUrl,
}: PageModel): string {
  const { name, phone, email, city, languages } = site.profile;
  return JSON.stringify({
    '@context': 'https://schema.org',
    '@type': 'InsuranceAgency',
    name,
    description,
    url: site.url,
    telephone: phone,
    email: email ?? undefined,
    image: photoUrl ?? undefined,
    logo: logoUrl ?? undefined,
    knowsLanguage: languages,
    address: {
      '@type': 'PostalAddress',
      addressLocality: city || undefined,
      addressCountry: 'IN',
    },
  }).replaceAll('<', '\\u003c');
}

export function renderSitePage(
  { config, mediaStorage }: Dependencies,
  site: Site,
  state: PageState = {},
): RawResponse {
  const model = createPageModel(site, mediaStorage);
  const styleSheet = createStyleSheet(
    site.profile.brandColor,
    STYLES[site.content.design],
  );
  const content = eta.render('site', {
    ...model,
    form: enquiryFormSchema.parse({}),
    errors: [],
    ...state,
    styleSheet,
    themeColor: createPalette(site.profile.brandColor).brand,
    structuredData: serializeStructuredData(model),
    interests: listInterests(site),
    renderIcon,
    fillName: (template: string) =>
      fillText(template, { name: site.profile.name }),
  });
  return {
    content,
    headers: {
      'Content-Security-Policy': createContentSecurityPolicy(
        config.PUBLIC_URL,
        styleSheet,
      ),
      ...(state.isPreview && {
        'Cache-Control': 'no-store',
        'X-Robots-Tag': 'noindex',
      }),
    },
  };
}

/** The page is in all three languages, because an unknown slug has none. */
export function renderNotFoundPage({ config }: Dependencies): RawResponse {
  const styleSheet = createStyleSheet(null, STYLES.notFound);
  const messages = LANGUAGES.map(language => ({
    language,
    ...SITE_TEXT[language].notFound,
  }));
  return {
    status: 404,
    content: eta.render('notFound', { styleSheet, messages, renderIcon }),
    headers: {
      'Content-Security-Policy': createContentSecurityPolicy(
        config.PUBLIC_URL,
        styleSheet,
      ),
    },
  };
}
