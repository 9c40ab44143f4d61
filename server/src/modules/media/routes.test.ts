import { sql } from 'kysely';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import type { TestAccount } from '../../../test/support/accounts.js';
import {
  createImage,
  getUrlPath,
  saveProfile,
  uploadImage,
} from '../../../test/support/fixtures.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { addJob } from '../../jobs/task.js';
import { MAX_UPLOAD_BYTES } from './routes.js';
import { MAX_FILES_PER_ACCOUNT } from './service.js';

const server = await startTestServer();
const account = await server.signIn();

const postFile = (bytes: Buffer, uploader: TestAccount = account) =>
  server.request
    .post('/media')
    .set(uploader.headers)
    .attach('file', bytes, 'photo.jpg');

async function readStoredMetadata(bytes: Buffer) {
  const { body } = await postFile(bytes).expect(200);
  const download = await server.request.get(getUrlPath(body.url)).expect(200);
  return sharp(download.body).metadata();
}

async function advanceUploadAge() {
  await sql`update media_files set created_at = created_at - interval '25 hours'`.execute(
    server.database,
  );
}

describe('an accepted image', () => {
  it('is upright and has no metadata', async () => {
    const photo = createImage(200, 100)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '21/1 10/1 0/1' } })
      .withMetadata({ orientation: 6 });

    const metadata = await readStoredMetadata(await photo.jpeg().toBuffer());

    expect(metadata).toMatchObject({ width: 100, height: 200 });
    expect(metadata.exif).toBeUndefined();
  });

  it('keeps its alpha channel and its width', async () => {
    const metadata = await readStoredMetadata(
      await createImage(600, 200, '#FF000080').png().toBuffer(),
    );

    expect(metadata).toMatchObject({
      format: 'png',
      width: 600,
      height: 200,
      hasAlpha: true,
    });
  });

  it('is scaled down when it is larger than any poster needs', async () => {
    const metadata = await readStoredMetadata(
      await createImage(4000, 3000).webp().toBuffer(),
    );

    expect(metadata).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 900,
    });
  });

  it('may be exactly 2 MB', async () => {
    const jpeg = await createImage().jpeg().toBuffer();

    await postFile(Buffer.concat([jpeg], MAX_UPLOAD_BYTES)).expect(200);
  });
});

describe('a refused upload', () => {
  it('gets 413 above 2 MB', async () => {
    const { body } = await postFile(Buffer.alloc(MAX_UPLOAD_BYTES + 1)).expect(
      413,
    );

    expect(body.code).toBe('file_too_large');
  });

  it('gets 413 for a small file with a huge canvas', async () => {
    await postFile(await createImage(6000, 6000).png().toBuffer()).expect(413);
  });

  it.each([
    ['an empty file', ''],
    ['a PDF', '%PDF-1.7'],
    [
      'an SVG',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
  ])('gets 415 for %s named photo.jpg', async (_description, content) => {
    const { body } = await postFile(Buffer.from(content)).expect(415);

    expect(body.code).toBe('unsupported_image');
  });

  it('gets 415 for a truncated JPEG', async () => {
    const jpeg = await createImage(800, 800).jpeg().toBuffer();

    await postFile(jpeg.subarray(0, jpeg.length / 2)).expect(415);
  });

  it('gets 400 when the file is in another field', async () => {
    await server.request
      .post('/media')
      .set(account.headers)
      .attach('photo', Buffer.from('x'), 'photo.jpg')
      .expect(400);
  });
});

describe('stored files', () => {
  it('are limited for each account until unused ones expire', async () => {
    const uploader = await server.signIn();
    const image = await createImage().png().toBuffer();

    const responses = await Promise.all(
      Array.from({ length: MAX_FILES_PER_ACCOUNT + 2 }, () =>
        postFile(image, uploader),
      ),
    );

    expect(responses.filter(response => response.status === 429)).toHaveLength(
      2,
    );
    await advanceUploadAge();
    await postFile(image, uploader).expect(200);
  });

  it('are removed after a day unless the profile uses them', async () => {
    const photoUri = await uploadImage(server.request, account);
    const unusedUrl = await uploadImage(server.request, account);
    await saveProfile(server.request, account, { photoUri });
    await advanceUploadAge();

    await addJob(server.database, 'removeUnreferencedMedia', {});
    await server.runJobs();

    await server.request.get(getUrlPath(photoUri)).expect(200);
    await server.request.get(getUrlPath(unusedUrl)).expect(404);
  });
});
