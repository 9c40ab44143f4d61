import { createImageTracker, ImageLoadError } from './imageTracker';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('waits for the last loading image', async () => {
  const tracker = createImageTracker();
  const onLoaded = jest.fn();
  tracker.markLoading('photo');
  tracker.markLoading('logo');
  tracker.waitUntilLoaded().then(onLoaded);

  tracker.markLoaded('photo');
  await jest.advanceTimersByTimeAsync(1000);
  expect(onLoaded).not.toHaveBeenCalled();

  tracker.markLoaded('logo');
  await jest.advanceTimersByTimeAsync(0);
  expect(onLoaded).toHaveBeenCalled();
});

it('rejects when an image has failed', async () => {
  const tracker = createImageTracker();
  tracker.markLoading('logo');
  tracker.markFailed('file:///logo.png');

  await expect(tracker.waitUntilLoaded()).rejects.toThrow(ImageLoadError);
});

it('rejects when an image never loads', async () => {
  const tracker = createImageTracker();
  tracker.markLoading('logo');
  const result = tracker.waitUntilLoaded();
  jest.runAllTimers();

  await expect(result).rejects.toThrow(ImageLoadError);
});
