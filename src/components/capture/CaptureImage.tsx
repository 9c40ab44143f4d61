import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  type ReactElement,
} from 'react';
import {
  Image,
  type ImageResizeMode,
  type ImageStyle,
  type StyleProp,
} from 'react-native';
import type { ImageTracker } from './imageTracker';

export const ImageTrackerContext = createContext<ImageTracker | null>(null);

interface CaptureImageProps {
  uri: string;
  resizeMode?: ImageResizeMode;
  /** Stops Android from decoding at a lower resolution, which it does for any side above 2048 pixels. */
  isFullResolution?: boolean;
  style: StyleProp<ImageStyle>;
}

/** An image that an export waits for, and whose failure fails the export. */
export function CaptureImage({
  uri,
  resizeMode = 'cover',
  isFullResolution = false,
  style,
}: CaptureImageProps): ReactElement {
  const imageId = useId();
  const tracker = useContext(ImageTrackerContext);
  useLayoutEffect(() => tracker?.markLoading(imageId), [tracker, imageId]);
  return (
    <Image
      source={{ uri }}
      resizeMode={resizeMode}
      resizeMethod={isFullResolution ? 'none' : 'auto'}
      fadeDuration={0}
      style={style}
      onLoad={() => tracker?.markLoaded(imageId)}
      onError={() => tracker?.markFailed(uri)}
    />
  );
}
