import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  Screen,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { useShareActions } from '../../share';
import { ExportProgress } from '../components/ExportProgress';
import { VideoStoryboard } from '../components/VideoStoryboard';
import { describeExportError } from '../exportErrors';
import { useVideoExport } from '../hooks/useVideoExport';

export default function VideoExportScreen({
  route,
  navigation,
}: ScreenProps<'VideoExport'>): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  const request = route.params;
  const { saveToGallery } = useShareActions();
  const { progress, error, isWaitingForNetwork, retryExport } = useVideoExport(
    request,
    file => {
      const share = { ...file, creationId: request.creationId };
      navigation.replace('Share', share);
      if (request.shouldSaveToGallery) {
        saveToGallery(share);
      }
    },
  );
  const failure = error && describeExportError(error);
  const status = isWaitingForNetwork ? (
    <EmptyState
      icon="cloud-offline-outline"
      accent="amber"
      title={t('offline.title')}
      message={t('offline.message')}
      isCompact
    />
  ) : (
    failure && (
      <EmptyState
        icon="alert-circle-outline"
        accent="red"
        title={t('errors.title')}
        message={failure.message}
        isCompact
      />
    )
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            label={t(
              failure ? 'common:actions.close' : 'common:actions.cancel',
            )}
            onPress={navigation.goBack}
          />
          {failure?.canRetry && (
            <Button
              icon="refresh"
              label={t('common:actions.retry')}
              onPress={retryExport}
            />
          )}
        </ButtonRow>
      }
    >
      <VideoStoryboard {...request} />
      {status ? (
        <View role="alert">{status}</View>
      ) : (
        <>
          <ExportProgress {...progress} />
          <AppText variant="caption" tone="textSecondary" align="center">
            {t('stayHere')}
          </AppText>
        </>
      )}
    </Screen>
  );
}
