import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { Template } from '../../../api/endpoints/templates';
import { showToast } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import { CachedImage, useCachedFile } from '../../../services/mediaCache';

function LoopingVideo({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation('posters');
  const { VideoView } = usePlatform().views;
  const isFocused = useIsFocused();
  return (
    <VideoView
      uri={uri}
      isPaused={!isFocused}
      onError={() => showToast(t('editor.videoFailed'), { tone: 'error' })}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface TemplateArtworkProps {
  template: Template;
  /** Also downloads the image or video itself, which then covers the thumbnail. */
  isFullSize: boolean;
}

/** Fills its parent. */
export function TemplateArtwork({
  template,
  isFullSize,
}: TemplateArtworkProps): ReactElement {
  const { uri } = useCachedFile(isFullSize ? template.mediaUrl : null);
  return (
    <>
      <CachedImage url={template.thumbUrl} style={StyleSheet.absoluteFill} />
      {uri && template.mediaType === 'image' && (
        <Image
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && template.mediaType === 'video' && <LoopingVideo uri={uri} />}
    </>
  );
}
