import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  publishSite,
  saveProfile,
  uploadImage,
} from '../../../test/support/fixtures.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { insertMissingContent } from '../content/repository.js';
import { WEBSITE_DESIGNS } from '../website/schemas.js';

const { request, signIn, database } = await startTestServer();

const planIds = ['a', 'b', 'c', 'd', 'e', 'f'];
await insertMissingContent(
  database,
  planIds.map(id => ({
    id,
    kind: 'plan',
    language: 'en',
    title: `Plan ${id}`,
    summary: 'Cover for the family.',
    body: 'Details',
    details: { planType: 'ulip', uin: '512L354V01' },
  })),
);

async function createSite(
  slug: string,
  profileFields: object = {},
  draftFields: object = {},
) {
  const account = await signIn();
  await saveProfile(request, account, profileFields);
  await publishSite(request, account, slug, draftFields);
  return account;
}

const getPageText = async (slug: string) =>
  (await request.get(`/site/${slug}`).expect(200)).text;

describe('the public page', () => {
  it('has call, WhatsApp and contact links', async () => {
    await createSite('links', { whatsapp: '9000000001' });

    const page = await getPageText('links');

    expect(page).toContain('href="tel:+919876543210"');
    expect(page).toContain(
      'href="https://wa.me/919000000001?text=Hello%20Priya%20Shah',
    );
    expect(page).toContain(
      'href="https://pehchaan.test/site/links/contact.vcf"',
    );
  });

  it('shows the chosen plans with their UIN and skips a withdrawn one', async () => {
    await createSite('plans', {}, { planIds: ['b', 'withdrawn', 'a'] });

    const page = await getPageText('plans');

    expect(page.match(/(?<=<h3>)Plan \w/g)).toEqual(['Plan b', 'Plan a']);
    expect(page).toContain('UIN 512L354V01');
  });

  it('has the prescribed fund lines only with an ARN', async () => {
    await createSite('with-arn', { arn: '123456' }, { language: 'hi' });
    await createSite('without-arn');

    const page = await getPageText('with-arn');

    expect(page).toContain(
      'AMFI-registered Mutual Fund Distributor\nARN-123456',
    );
    expect(page).toContain(
      'Mutual Fund investments are subject to market risks',
    );
    expect(await getPageText('without-arn')).not.toContain('Mutual Fund');
  });

  it('follows a profile change at once', async () => {
    const account = await createSite('moved');
    await saveProfile(request, account, { phone: '9111111111' });

    expect(await getPageText('moved')).toContain('tel:+919111111111');
  });

  it('keeps markup in user text as text', async () => {
    const markup = '"></script><img src=x>$&';
    await createSite(
      'markup',
      {
        name: markup,
        designation: markup,
        city: markup,
        agentCode: markup,
        arn: markup,
      },
      { bio: markup },
    );

    const page = await getPageText('markup');

    expect(page).not.toContain('<img src=x>');
    expect(
      JSON.parse(/ld\+json">(.*?)<\/script>/.exec(page)?.[1] ?? '').name,
    ).toBe(markup);
  });

  it.each(WEBSITE_DESIGNS)(
    'stays under 100 KB and allows no script in the %s design',
    async design => {
      await createSite(
        design,
        { name: 'કિ'.repeat(100), arn: '1' },
        { design, planIds, language: 'gu', bio: 'કિ'.repeat(500) },
      );

      const response = await request.get(`/site/${design}`);

      expect(Buffer.byteLength(response.text)).toBeLessThan(100_000);
      expect(response.headers['content-security-policy']).toMatch(
        /^default-src 'none'; style-src 'sha256-[^']+'; img-src/,
      );
    },
  );

  it('counts visits but not link previews', async () => {
    const account = await createSite('visited');
    await request.get('/site/visited');
    await request.get('/site/visited').set('User-Agent', 'WhatsApp/2.23.20.0');

    expect(
      (await request.get('/website').set(account.headers)).body.visitCount,
    ).toBe(1);
  });

  it('is found when the address is typed with a capital', async () => {
    await createSite('typed');

    await request
      .get('/site/Typed')
      .expect('Location', 'https://pehchaan.test/site/typed');
  });

  it.each(['unknown', 'x', '%00'])(
    'is a 404 page for the slug %s',
    async slug => {
      const { text } = await request
        .get(`/site/${slug}`)
        .expect(404)
        .expect('Content-Type', /text\/html/);

      expect(text).toContain('This page is not available');
    },
  );
});

describe('the vCard', () => {
  it('escapes separators', async () => {
    await createSite('escaped', { name: 'Shah, Patel; Sons' });

    const { text } = await request
      .get('/site/escaped/contact.vcf')
      .expect('Content-Type', /text\/vcard/);

    expect(text).toContain('\r\nFN:Shah\\, Patel\\; Sons\r\n');
  });

  it('folds at 75 bytes without splitting a character', async () => {
    const name = 'ક'.repeat(30);
    await createSite('folded', { name });

    const { text } = await request.get('/site/folded/contact.vcf');

    expect(
      Math.max(...text.split('\r\n').map(line => Buffer.byteLength(line))),
    ).toBeLessThanOrEqual(75);
    expect(text.replaceAll('\r\n ', '')).toContain(`FN:${name}\r\n`);
  });
});

describe('the Open Graph image', () => {
  it('is 1200x630 and shows the photo', async () => {
    const account = await createSite('shared');
    await saveProfile(request, account, {
      photoUri: await uploadImage(request, account),
    });

    const image = sharp(
      (await request.get('/site/shared/share.jpg').expect(200)).body,
    );

    expect(await image.metadata()).toMatchObject({ width: 1200, height: 630 });
    const [red] = await image
      .extract({ left: 250, top: 315, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(240);
  });

  it.each(['<b>&\u0007', '🙂', 'W'.repeat(100), 'પ્રિયા प्रिया Priya'])(
    'renders the name %j',
    async name => {
      const slug = `name-${name.length}`;
      await createSite(slug, { name });

      await request.get(`/site/${slug}/share.jpg`).expect(200);
    },
  );
});
