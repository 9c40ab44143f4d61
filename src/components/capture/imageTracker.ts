export class ImageLoadError extends Error {}

export interface ImageTracker {
  markLoading(imageId: string): void;
  markLoaded(imageId: string): void;
  markFailed(uri: string): void;
  /** Resolves when no image is loading. Rejects with ImageLoadError on a failure or timeout. */
  waitUntilLoaded(): Promise<void>;
}

const LOAD_TIMEOUT_MS = 15_000;

export function createImageTracker(): ImageTracker {
  const loadingIds = new Set<string>();
  let failedUri: string | undefined;
  let onChange = (): void => {};

  return {
    markLoading(imageId) {
      loadingIds.add(imageId);
    },
    markLoaded(imageId) {
      loadingIds.delete(imageId);
      onChange();
    },
    markFailed(uri) {
      failedUri = uri;
      onChange();
    },
    waitUntilLoaded: () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () =>
            reject(
              new ImageLoadError(
                `${loadingIds.size} images did not load within ${LOAD_TIMEOUT_MS} ms`,
              ),
            ),
          LOAD_TIMEOUT_MS,
        );
        onChange = () => {
          if (failedUri !== undefined) {
            clearTimeout(timer);
            reject(new ImageLoadError(`Image failed to load: ${failedUri}`));
          } else if (loadingIds.size === 0) {
            clearTimeout(timer);
            resolve();
          }
        };
        onChange();
      }),
  };
}
