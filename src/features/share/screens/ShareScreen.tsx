import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  TextField,
} from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { FilePreview } from '../components/FilePreview';
import { useShareActions } from '../hooks/useShareActions';

export default function ShareScreen({
  route,
  navigation,
}: ScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation('share');
  const { shareFile, saveToGallery } = useShareActions();
  const [caption, setCaption] = useState(route.params.caption ?? '');
  const file = { ...route.params, caption: caption.trim() || undefined };
  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="share-social"
          label={t('shareNow')}
          onPress={() => shareFile(file)}
        />
      }
    >
      <FilePreview path={file.path} mimeType={file.mimeType} />
      <TextField
        label={t('caption')}
        isOptional
        placeholder={t('captionPlaceholder')}
        value={caption}
        onChangeText={setCaption}
      />
      <RowGroup>
        <ListRow
          icon="logo-whatsapp"
          accent="green"
          title={t('direct.title')}
          subtitle={t('direct.subtitle')}
          onPress={() =>
            navigation.navigate('DirectMessage', { text: file.caption, file })
          }
        />
        <ListRow
          icon="download-outline"
          accent="blue"
          title={t('saveToGallery')}
          onPress={() => saveToGallery(file)}
        />
      </RowGroup>
    </Screen>
  );
}
