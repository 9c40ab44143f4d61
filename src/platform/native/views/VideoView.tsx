import type { ReactElement } from 'react';
import Video from 'react-native-video';
import type { VideoViewProps } from '../../types';

export function VideoView({
  uri,
  isPaused,
  onError,
  style,
}: VideoViewProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      paused={isPaused}
      muted
      repeat
      resizeMode="contain"
      // A muted preview must not stop the user's music.
      disableFocus
      mixWithOthers="mix"
      style={style}
      onError={() => onError()}
    />
  );
}
