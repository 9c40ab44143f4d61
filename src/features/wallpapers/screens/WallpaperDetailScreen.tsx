import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions } from 'react-native';
import { AppText, Button, Notice, Screen } from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import type { ScreenProps } from '../../../navigation/types';
import type { PixelSize } from '../../../platform/types';
import { useIsOnline } from '../../../store/connectionStore';
import { DownloadProgress } from '../components/DownloadProgress';
import { ResolutionPicker } from '../components/ResolutionPicker';
import { WallpaperPreview } from '../components/WallpaperPreview';
import { useWallpaperDownload } from '../hooks/useWallpaperDownload';
import { recommendResolution, RESOLUTION_NAMES } from '../wallpapers';

function getScreenSize(): PixelSize {
  const { width, height, scale } = Dimensions.get('screen');
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

export default function WallpaperDetailScreen({
  route,
}: ScreenProps<'WallpaperDetail'>): ReactElement {
  const { t } = useTranslation(['wallpapers', 'common']);
  const { wallpaper } = route.params;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const recommendedResolution = recommendResolution(wallpaper, getScreenSize());
  const [resolution, setResolution] = useState(recommendedResolution);
  const { state, startDownload, cancelDownload } =
    useWallpaperDownload(wallpaper);
  const hasFailed = state.status === 'failed';

  return (
    <Screen
      title={wallpaper.details.titles[language]}
      footer={
        state.status === 'downloading' ? (
          <DownloadProgress
            fraction={state.fraction}
            onCancel={cancelDownload}
          />
        ) : (
          <>
            {!isOnline && <Notice tone="warning" message={t('offline')} />}
            {isOnline && hasFailed && (
              <Notice tone="error" message={t('failed')} />
            )}
            <Button
              icon={hasFailed ? 'refresh' : 'download-outline'}
              label={
                hasFailed
                  ? t('common:actions.retry')
                  : t('download', { resolution: RESOLUTION_NAMES[resolution] })
              }
              onPress={() => startDownload(resolution)}
              isDisabled={!isOnline}
            />
          </>
        )
      }
    >
      <WallpaperPreview wallpaper={wallpaper} />
      <ResolutionPicker
        wallpaper={wallpaper}
        value={resolution}
        isDisabled={state.status === 'downloading'}
        onChange={setResolution}
      />
      <AppText variant="caption" tone="textSecondary" align="center">
        {t('advice', { resolution: RESOLUTION_NAMES[recommendedResolution] })}
      </AppText>
    </Screen>
  );
}
