import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { expect, it } from 'vitest';

import { startTestServer } from '../../test/support/testServer.js';

const server = await startTestServer();
const { mediaStorage } = server.dependencies;
await mediaStorage.writeFile('templates/दिवाली 1.jpg', Buffer.from('poster'));
await mediaStorage.writeFile(
  'accounts/a1/public/photo.jpg',
  Buffer.from('photo'),
);
await mediaStorage.writeFile(
  'accounts/a1/videos/render.mp4',
  Buffer.from('private'),
);

/** Sends `path` as written; a URL parser would resolve its dot segments first. */
async function getStatus(path: string) {
  const [response] = (await once(get(server.url, { path }), 'response')) as [
    IncomingMessage,
  ];
  return response.resume().statusCode;
}

it('serves a file whose name needs percent-encoding', async () => {
  expect(
    await getStatus(
      new URL(mediaStorage.getUrl('templates/दिवाली 1.jpg')).pathname,
    ),
  ).toBe(200);
});

it('serves a byte range, which video players need', async () => {
  await server.request
    .get('/media/accounts/a1/public/photo.jpg')
    .set('Range', 'bytes=0-1')
    .expect(206);
});

it.each([
  'accounts/a1/videos/render.mp4',
  'accounts/a1/public/../videos/render.mp4',
  'accounts/a1/public/..%2Fvideos%2Frender.mp4',
  '%61ccounts/a1/videos/render.mp4',
  './accounts/a1/videos/render.mp4',
  '/accounts/a1/videos/render.mp4',
  'templates/../accounts/a1/videos/render.mp4',
  'accounts/a1/public',
  'templates/missing.jpg',
  'templates/a%00.jpg',
])('answers 404 for /media/%s', async path => {
  expect(await getStatus(`/media/${path}`)).toBe(404);
});

it('refuses a stored path outside the media directory', () => {
  expect(() => mediaStorage.getAbsolutePath('../secret')).toThrow(
    'outside MEDIA_DIRECTORY',
  );
});
