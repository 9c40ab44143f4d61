export { CaptureImage } from './CaptureImage';
export * from './CaptureProvider';
export * from './FittedText';
export * from './fitText';
export { ImageLoadError } from './imageTracker';
