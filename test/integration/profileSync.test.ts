import {
  createSampleLogo,
  createSamplePhoto,
} from '../../dev/api/sampleImages';
import { sampleBrandKit } from '../../dev/api/testLogin';
import { runSql } from '../../dev/processes/postgres';
import { setSwitches } from '../../dev/stand-ins/deviceStore';
import type { ProfileInput } from '../../src/database/profileStore';
import { createId } from '../../src/database/records';
import { clientDraft } from '../support/recordDrafts';
import { setUpSyncServer } from './support/syncServer';
import { syncInOrder, type TestDevice } from './support/testDevice';

const server = setUpSyncServer();
const fields = {
  ...sampleBrandKit,
  agentCode: null,
  arn: null,
  brandColor: null,
};

async function pickImage(
  { environment }: TestDevice,
  bytes: Buffer,
  mimeType: string,
) {
  const path = `cache/${createId()}` as const;
  await environment.fileSystem.writeBlob(
    path,
    new Blob([new Uint8Array(bytes)]),
  );
  return { uri: environment.fileSystem.getUri(path), mimeType };
}

function saveProfile(phone: TestDevice, input: Partial<ProfileInput> = {}) {
  return phone.account.profileStore.saveProfile({ fields, ...input });
}

async function saveProfileWithPhoto(phone: TestDevice) {
  await saveProfile(phone, {
    photo: await pickImage(phone, await createSamplePhoto(), 'image/jpeg'),
  });
}

async function getProfile(phone: TestDevice) {
  return (await phone.account.profileStore.getProfile())!;
}

function listFiles({ environment, account }: TestDevice) {
  return environment.fileSystem.listFiles(account.fileDirectory);
}

it('restores the fields, photo and logo on a new phone', async () => {
  const [oldPhone, newPhone] = await server.openDevicePair();
  await saveProfile(oldPhone, {
    photo: await pickImage(oldPhone, await createSamplePhoto(), 'image/jpeg'),
    logo: await pickImage(oldPhone, await createSampleLogo(), 'image/png'),
  });

  await syncInOrder(oldPhone, newPhone);

  const profile = await getProfile(newPhone);
  expect(profile.fields).toEqual(fields);
  expect((await listFiles(newPhone)).map(file => file.path)).toEqual([
    profile.photo.path,
    profile.logo.path,
  ]);
});

it('gives the later edit to both phones', async () => {
  const [phoneA, phoneB] = await server.openDevicePair();
  await saveProfile(phoneB);
  await syncInOrder(phoneB, phoneA);
  await saveProfile(phoneA, { fields: { ...fields, city: 'Earlier' } });
  await saveProfile(phoneB, { fields: { ...fields, city: 'Intermediate' } });
  await saveProfile(phoneB, { fields: { ...fields, city: 'Later' } });

  await syncInOrder(phoneB, phoneA);

  expect((await getProfile(phoneA)).fields.city).toBe('Later');
});

it('keeps an edit that was made while the profile was in flight', async () => {
  const [phone] = await server.openDevicePair();
  await saveProfile(phone);
  phone.environment.interceptOnce('/profile', async send => {
    await saveProfile(phone, { fields: { ...fields, city: 'Navsari' } });
    return send();
  });

  await phone.sync();

  expect(await getProfile(phone)).toMatchObject({
    fields: { city: 'Navsari' },
    syncStatus: 'pending',
  });
});

it('removes the file of a removed photo from every phone', async () => {
  const [phoneA, phoneB] = await server.openDevicePair();
  await saveProfileWithPhoto(phoneA);
  await syncInOrder(phoneA, phoneB);
  await saveProfile(phoneA, { photo: null });

  await syncInOrder(phoneA, phoneB);

  expect([await listFiles(phoneA), await listFiles(phoneB)]).toEqual([[], []]);
});

it('reports a rejected image and still syncs the fields', async () => {
  const [phoneA, phoneB] = await server.openDevicePair();
  await saveProfile(phoneA, {
    logo: await pickImage(phoneA, Buffer.from('not an image'), 'image/png'),
  });

  await syncInOrder(phoneA, phoneB);

  expect(phoneA.status.rejectedImages).toEqual([
    { name: 'logo', rejection: 'unsupported' },
  ]);
  expect((await getProfile(phoneB)).fields).toEqual(fields);
});

it('reports rejected fields and keeps them on the phone', async () => {
  const [phone] = await server.openDevicePair();
  await saveProfile(phone, { fields: { ...fields, email: 'not an address' } });

  await phone.sync();

  expect(await getProfile(phone)).toMatchObject({
    fields: { email: 'not an address' },
    syncStatus: 'rejected',
  });
});

it('restores records although the photo cannot be stored', async () => {
  const [oldPhone, newPhone] = await server.openDevicePair();
  await saveProfileWithPhoto(oldPhone);
  await oldPhone.repositories.client.save(clientDraft);
  await oldPhone.sync();
  setSwitches(newPhone.environment.deviceStore, { isStorageFull: true });

  expect(await newPhone.trySync()).toBe(false);
  expect(await newPhone.repositories.client.list()).toHaveLength(1);
});

it("keeps the server's photo when a phone saves before downloading it", async () => {
  const [oldPhone, newPhone] = await server.openDevicePair();
  await saveProfileWithPhoto(oldPhone);
  await oldPhone.sync();
  setSwitches(newPhone.environment.deviceStore, { isStorageFull: true });
  await newPhone.trySync();
  setSwitches(newPhone.environment.deviceStore, { isStorageFull: false });
  await saveProfile(newPhone);

  await newPhone.sync();

  expect(await listFiles(newPhone)).toHaveLength(1);
});

it('sends the profile and photo again when a restored server has lost them', async () => {
  const [oldPhone, newPhone] = await server.openDevicePair();
  await saveProfileWithPhoto(oldPhone);
  await oldPhone.sync();
  await runSql(
    server.databaseUrl,
    'delete from profiles; delete from media_files',
  );

  await oldPhone.trySync();
  await syncInOrder(oldPhone, newPhone);

  expect(await listFiles(newPhone)).toHaveLength(1);
});
