import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { getErrorMessage, getResponseStatus } from '../../../api/errors';
import {
  ActionSheet,
  Icon,
  Notice,
  showSaveError,
  useConfirmation,
  type SheetAction,
} from '../../../components/common';
import type { Creation } from '../../../database/records';
import { useDeleteRecord } from '../../../hooks/api/useRecords';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePlatform } from '../../../platform/context';
import { createStyles, radii, useTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import {
  useCreationContent,
  type CreationContent,
} from '../hooks/useCreations';
import { useCreationSharer } from '../hooks/useCreationSharer';
import { getCanvas } from '../posterBase';
import { pickSettings } from '../posterSettings';
import { PosterCell } from './PosterCell';
import { PosterPreview } from './PosterPreview';

interface CreationCellProps {
  creation: Creation;
  width: number;
}

function CreationImage({
  creation,
  width,
  content: { base, file },
}: CreationCellProps & { content: CreationContent }): ReactElement {
  const styles = useStyles();
  const { fileSystem } = usePlatform();
  const canvas = getCanvas(base);
  if (base.template && file?.mimeType !== 'image/png') {
    return (
      <PosterPreview
        template={base.template}
        width={width}
        {...pickSettings(creation)}
      />
    );
  }
  const path = file?.path ?? base.picture?.path;
  return (
    <Image
      source={{ uri: path && fileSystem.getUri(path) }}
      resizeMethod="resize"
      style={[
        styles.frame,
        { width, height: (width * canvas.height) / canvas.width },
      ]}
    />
  );
}

export function CreationCell({
  creation,
  width,
}: CreationCellProps): ReactElement {
  const { t } = useTranslation(['posters', 'common']);
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const language = useLanguage();
  const confirm = useConfirmation();
  const { data: content, error } = useCreationContent(creation);
  const { shareCreation } = useCreationSharer();
  const deletion = useDeleteRecord('creation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title =
    creation.heading ??
    content?.base.template?.title ??
    t(creation.templateId ? 'creations.untitled' : 'creations.ownPicture');

  async function deleteCreation(): Promise<void> {
    if (
      await confirm({
        title: t('creations.deleteTitle'),
        message: t('creations.deleteMessage'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      })
    ) {
      deletion.mutate(creation.id, {
        onError: showSaveError,
      });
    }
  }

  const contentActions: SheetAction[] = content
    ? [
        {
          icon: 'share-social-outline',
          title: t('creations.shareAgain'),
          onPress: () =>
            content.file
              ? navigation.navigate('Share', {
                  ...content.file,
                  creationId: creation.id,
                })
              : shareCreation({
                  id: creation.id,
                  base: content.base,
                  settings: creation,
                }),
        },
        {
          icon: 'create-outline',
          accent: 'blue',
          title: t('common:actions.edit'),
          onPress: () =>
            navigation.navigate('Editor', { ...content.base, creation }),
        },
      ]
    : [];

  return (
    <>
      <PosterCell
        title={title}
        detail={formatDate(creation.createdAt, language, 'dayMonth')}
        isVideo={content?.base.template?.mediaType === 'video'}
        onPress={() => setIsSheetOpen(true)}
      >
        {content ? (
          <CreationImage creation={creation} width={width} content={content} />
        ) : (
          <View style={[styles.frame, { width, height: width }]}>
            {error ? (
              <Icon name="cloud-offline-outline" color={colors.textSecondary} />
            ) : (
              <ActivityIndicator color={colors.primary} />
            )}
          </View>
        )}
      </PosterCell>
      {isSheetOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            ...contentActions,
            {
              icon: 'trash-outline',
              accent: 'red',
              title: t('common:actions.delete'),
              onPress: deleteCreation,
            },
          ]}
        >
          {error && (
            <Notice
              tone="warning"
              message={
                getResponseStatus(error) === 404
                  ? t('creations.withdrawn')
                  : getErrorMessage(error)
              }
            />
          )}
        </ActionSheet>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.skeleton,
  },
}));
