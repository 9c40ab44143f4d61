import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { VideoViewProps } from '../../../../src/platform/types';

export function VideoView({
  uri,
  isPaused,
  onError,
  style,
}: VideoViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current?.pause();
    } else {
      // play() rejects when a pause interrupts it. Load failures reach onError.
      videoRef.current?.play().catch(() => undefined);
    }
  }, [isPaused, uri]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        className="system-video"
        src={uri}
        muted
        loop
        playsInline
        onError={() => onError()}
      />
    </View>
  );
}
