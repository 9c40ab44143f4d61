import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/testServer.js';
import { messageCategorySchema, planTypeSchema } from './details.js';
import { contentPageSchema, type ContentKind } from './schemas.js';

const { request, database } = await startTestServer();

const FILE = { url: 'wallpapers/a.jpg', width: 9, height: 16, byteCount: 1 };
const WALLPAPER_DETAILS = {
  category: 'nature',
  titles: { en: 'Sunrise', hi: 'सूर्योदय', gu: 'સૂર્યોદય' },
  thumbUrl: 'wallpapers/a-thumb.jpg',
  files: { hd: FILE, qhd: FILE, uhd: FILE },
};

function saveRow(kind: ContentKind, details: unknown, body = 'Text') {
  const fields = { kind, body, details: JSON.stringify(details) };
  return database
    .insertInto('content')
    .values({ id: 'row', title: 'Title', ...fields })
    .onConflict(conflict => conflict.column('id').doUpdateSet(fields))
    .execute();
}

beforeEach(() => database.deleteFrom('content').execute());

test.each<[ContentKind, unknown, string]>([
  ['plan', [], 'details_has_only_fields_of_kind'],
  ['plan', { plantype: 'term' }, 'details_has_only_fields_of_kind'],
  ['plan', { planType: null }, 'plan_type_is_known'],
  ['plan', { insurer: ' ' }, 'insurer_is_text'],
  ['plan', { planNumber: 714 }, 'plan_number_is_text'],
  ['plan', { facts: [{ label: 'Age' }] }, 'facts_have_label_and_value'],
  ['article', { eventDate: '1/2/2027' }, 'event_date_is_yyyy_mm_dd'],
  ['article', { eventDate: '2027-02-30' }, 'out of range'],
  ['review', { strengths: 'Cheap' }, 'strengths_is_text_list'],
  ['guide', { websiteUrl: 'http://a.in' }, 'website_url_is_https'],
  ['message', { category: 'diwali' }, 'message_category_is_known'],
  ['wallpaper', {}, 'wallpaper_has_every_field'],
  [
    'wallpaper',
    {
      ...WALLPAPER_DETAILS,
      files: { hd: FILE, qhd: FILE, uhd: { ...FILE, width: '9' } },
    },
    'wallpaper_has_every_field',
  ],
])('refuses a %s with the details %j', async (kind, details, errorText) => {
  await expect(saveRow(kind, details)).rejects.toThrow(errorText);
});

test('refuses a message with an unknown placeholder', async () => {
  await expect(saveRow('message', {}, 'Dear {client}')).rejects.toThrow(
    'message_placeholders_are_name_or_agent',
  );
});

test.each(planTypeSchema.options)(
  'accepts the plan type %s',
  async planType => {
    await expect(saveRow('plan', { planType })).resolves.toBeDefined();
  },
);

test.each(messageCategorySchema.options)(
  'accepts the message category %s',
  async category => {
    await expect(saveRow('message', { category })).resolves.toBeDefined();
  },
);

test.each<[ContentKind, string[], object?]>([
  ['plan', ['planType', 'insurer', 'planNumber', 'uin', 'facts']],
  ['form', ['insurer', 'formNumber']],
  ['article', ['eventDate']],
  ['review', ['strengths', 'limitations']],
  ['guide', ['steps', 'websiteUrl']],
  ['message', ['category']],
  ['wallpaper', Object.keys(WALLPAPER_DETAILS), WALLPAPER_DETAILS],
])(
  'no value in the details of a %s breaks its list',
  async (kind, fieldNames, validDetails = {}) => {
    await saveRow(kind, validDetails);

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...fieldNames),
        fc.jsonValue({ maxDepth: 2 }),
        async (fieldName, value) => {
          await Promise.allSettled([
            saveRow(kind, { ...validDetails, [fieldName]: value }),
          ]);

          const response = await request.get('/content').query({ kind });

          expect(contentPageSchema.parse(response.body).items).toHaveLength(1);
        },
      ),
      { seed: 6, numRuns: 50 },
    );
  },
);
