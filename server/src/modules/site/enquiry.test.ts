import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';

import { publishSite, saveProfile } from '../../../test/support/fixtures.js';
import { createPhoneNumber } from '../../../test/support/messages.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { ENQUIRY_IP_LIMIT, ENQUIRY_PHONE_LIMIT } from './enquiry.js';

const { request, signIn } = await startTestServer();

async function createSite() {
  const account = await signIn();
  const slug = randomUUID().slice(0, 8);
  await saveProfile(request, account);
  await publishSite(request, account, slug);
  return {
    account,
    submitForm: (fields: object = {}) =>
      request
        .post(`/site/${slug}`)
        .type('form')
        .send({
          name: 'Asha Patel',
          phone: '98250 12345',
          interest: 'health',
          consent: 'on',
          ...fields,
        }),
    pullRecords: async (entity: string) => {
      const { body } = await request
        .post('/sync')
        .set(account.headers)
        .send({ cursor: 0, mutations: [] });
      const changes: { entity: string; record: { id: string } }[] =
        body.changes;
      return changes
        .filter(change => change.entity === entity)
        .map(change => change.record);
    },
  };
}

it('reaches the agent as a prospect with a follow-up task', async () => {
  const site = await createSite();

  await site.submitForm().expect(303);

  const clients = await site.pullRecords('client');
  expect(clients).toMatchObject([
    { name: 'Asha Patel', phone: '+919825012345', pipelineStage: 'prospect' },
  ]);
  expect(await site.pullRecords('task')).toMatchObject([
    {
      title: 'Website enquiry: Health insurance',
      clientId: clients[0]?.id,
      done: false,
    },
  ]);
});

it('adds only a task for a known number', async () => {
  const site = await createSite();
  await site.submitForm();

  await site.submitForm({ name: 'Another name', phone: '+919825012345' });

  expect(await site.pullRecords('client')).toMatchObject([
    { name: 'Asha Patel' },
  ]);
  expect(await site.pullRecords('task')).toHaveLength(2);
});

it('is counted in the builder', async () => {
  const site = await createSite();
  await site.submitForm();

  expect(
    (await request.get('/website').set(site.account.headers)).body.enquiryCount,
  ).toBe(1);
});

it.each([
  ['name', ' '],
  ['phone', '12345'],
  ['consent', ''],
])(
  'shows the error beside an invalid %s and records nothing',
  async (field, value) => {
    const site = await createSite();

    const { text } = await site.submitForm({ [field]: value }).expect(400);

    expect(text.match(/id="\w+-error"/g)).toEqual([`id="${field}-error"`]);
    expect(await site.pullRecords('task')).toEqual([]);
  },
);

it('keeps the typed text, escaped, after an error', async () => {
  const site = await createSite();

  const { text } = await site.submitForm({ name: '"><b>Asha', phone: '123' });

  expect(text).toContain('value="&quot;&gt;&lt;b&gt;Asha"');
  expect(text).toContain('<option value="health" selected>');
});

it('answers a filled honeypot like a success and records nothing', async () => {
  const site = await createSite();

  await site.submitForm({ website: 'https://example.com' }).expect(303);

  expect(await site.pullRecords('client')).toEqual([]);
});

it.each([
  ['phone number', ENQUIRY_PHONE_LIMIT, () => '9825012345'],
  ['IP address', ENQUIRY_IP_LIMIT, createPhoneNumber],
])('is limited for each %s', async (_key, limit, getPhone) => {
  const site = await createSite();
  for (let count = 0; count < limit.maxCount; count++) {
    await site.submitForm({ phone: getPhone() }).expect(303);
  }

  await site.submitForm({ phone: getPhone() }).expect(429);

  expect(await site.pullRecords('task')).toHaveLength(limit.maxCount);
});

it('is refused after the site is unpublished', async () => {
  const site = await createSite();
  await request.post('/website/unpublish').set(site.account.headers);

  await site.submitForm().expect(404);
});
