import { addMinutes, addYears, subMinutes } from 'date-fns';
import { describe, expect, it } from 'vitest';

import type { TestAccount } from '../../../test/support/accounts.js';
import { buildProfile, uploadImage } from '../../../test/support/fixtures.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();

const putProfile = (account: TestAccount, fields: object) =>
  server.request
    .put('/profile')
    .set(account.headers)
    .send(buildProfile(fields));
const getProfile = (account: TestAccount) =>
  server.request.get('/profile').set(account.headers);

it("answers 404 until the caller's own profile is saved", async () => {
  await putProfile(await server.signIn(), {}).expect(200);

  await getProfile(await server.signIn()).expect(404);
});

it('returns every saved field', async () => {
  const account = await server.signIn();
  const profile = buildProfile({
    id: crypto.randomUUID(),
    name: 'પ્રિયા <b>શાહ</b>',
    email: 'priya@example.com',
    photoUri: await uploadImage(server.request, account),
    logoUri: await uploadImage(server.request, account),
    agentCode: '0123486C',
    arn: 'ARN-123456',
    brandColor: '#1E3A8A',
  });
  await putProfile(account, profile).expect(200);

  expect((await getProfile(account)).body).toEqual({
    ...profile,
    userId: account.accountId,
  });
});

it('normalises phone numbers and empty optional fields', async () => {
  const { body } = await putProfile(await server.signIn(), {
    phone: '૯૮૭૬૫૪૩૨૧૦',
    whatsapp: '',
    email: '',
    arn: ' ',
  });

  expect(body).toMatchObject({
    phone: '+919876543210',
    whatsapp: '',
    email: null,
    arn: null,
  });
});

it.each([
  ['name', ' '],
  ['name', 'a\0b'],
  ['name', 'a'.repeat(101)],
  ['phone', '12345'],
  ['email', 'priya'],
  ['brandColor', 'red;}'],
  ['updatedAt', '0000-01-01T00:00:00Z'],
])('refuses %s = %j and names the field', async (field, value) => {
  const { body } = await putProfile(await server.signIn(), {
    [field]: value,
  }).expect(400);

  expect(body.errors[0].path).toBe(`body.${field}`);
});

it("refuses another account's image", async () => {
  const photoUri = await uploadImage(server.request, await server.signIn());

  const { body } = await putProfile(await server.signIn(), { photoUri }).expect(
    400,
  );

  expect(body.code).toBe('unknown_media');
});

describe('conflicting writes', () => {
  it('keep the later one and return it to the loser', async () => {
    const account = await server.signIn();
    await putProfile(account, { name: 'Later' });

    const { body } = await putProfile(account, {
      name: 'Earlier',
      updatedAt: subMinutes(new Date(), 1),
    });

    expect(body.name).toBe('Later');
  });

  it('break a tie the same way in either order', async () => {
    const updatedAt = new Date();
    const [firstAccount, secondAccount] = [
      await server.signIn(),
      await server.signIn(),
    ];
    await putProfile(firstAccount, { name: 'A', updatedAt });
    await putProfile(secondAccount, { name: 'B', updatedAt });

    const first = await putProfile(firstAccount, { name: 'B', updatedAt });
    const second = await putProfile(secondAccount, { name: 'A', updatedAt });

    expect(first.body.name).toBe(second.body.name);
  });

  it('are not blocked by a phone whose clock is years ahead', async () => {
    const account = await server.signIn();
    await putProfile(account, {
      name: 'Future',
      updatedAt: addYears(new Date(), 3),
    });

    const { body } = await putProfile(account, {
      name: 'Present',
      updatedAt: addMinutes(new Date(), 1),
    });

    expect(body.name).toBe('Present');
  });
});
