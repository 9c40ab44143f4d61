import type { View } from 'react-native';
import * as fileSystemMock from '../../../test/support/nativeFileSystemMock';

const { files } = fileSystemMock;
const size = { width: 1080, height: 1920 };
const viewTag = 42 as unknown as View;

/** Captures through the library's real JavaScript, and returns the options that reach its native module. */
async function capturePoster(
  operatingSystem: 'android' | 'ios',
  pixelRatio: number,
) {
  const captureRef = jest.fn(async (_tag: number, _options: object) => {
    files.set('/tmp/capture.png', Buffer.from('png'));
    return operatingSystem === 'ios'
      ? '/tmp/capture.png'
      : 'file:///tmp/capture.png';
  });
  // The library reads Platform.OS when it is imported.
  jest.resetModules();
  jest.doMock('react-native-fs', () => fileSystemMock.default);
  jest.doMock('react-native', () => ({
    Platform: { OS: operatingSystem },
    PixelRatio: { get: () => pixelRatio },
    TurboModuleRegistry: { get: () => ({ captureRef }) },
    NativeModules: { RNViewShot: { captureRef } },
  }));
  const { viewCapture } = await import('./viewCapture');

  await viewCapture.captureView(
    viewTag,
    size,
    'documents/creations/poster.png',
  );
  return captureRef.mock.calls[0]?.[1];
}

it.each([2, 2.75, 3])(
  'asks Android for the exact pixel size at pixel ratio %s',
  async pixelRatio => {
    expect(await capturePoster('android', pixelRatio)).toMatchObject({
      ...size,
      format: 'png',
    });
  },
);

it.each([2, 3])(
  'asks iOS for the points that give the exact pixel size at pixel ratio %s',
  async pixelRatio => {
    expect(await capturePoster('ios', pixelRatio)).toMatchObject({
      width: size.width / pixelRatio,
      height: size.height / pixelRatio,
    });
  },
);

it.each(['android', 'ios'] as const)(
  'moves the temporary capture on %s to where it survives a restart',
  async name => {
    await capturePoster(name, 3);

    expect([...files.keys()]).toEqual([
      '/app/Documents/documents/creations/poster.png',
    ]);
  },
);
