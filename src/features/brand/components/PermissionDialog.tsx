import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Dialog } from '../../../components/common';
import { usePlatform } from '../../../platform/context';
import { spacing } from '../../../theme';
import type { ImagePickerState } from '../hooks/useImagePicker';

/** After a denied permission, offers the other image source or the system's Settings. */
export function PermissionDialog({
  picker,
}: {
  picker: ImagePickerState;
}): ReactElement | null {
  const { t } = useTranslation(['brand', 'common']);
  const { linking } = usePlatform();
  const { deniedSource, retryFrom, dismissDenial } = picker;
  if (!deniedSource) {
    return null;
  }
  const otherSource = deniedSource === 'camera' ? 'gallery' : 'camera';
  return (
    <Dialog
      icon={deniedSource === 'camera' ? 'camera-outline' : 'images-outline'}
      accent="amber"
      title={t(`denied.${deniedSource}.title`)}
      message={t(`denied.${deniedSource}.message`)}
      onClose={dismissDenial}
    >
      <View style={styles.buttons}>
        <Button
          label={t(`image.${otherSource}`)}
          onPress={() => retryFrom(otherSource)}
        />
        <Button
          variant="outline"
          label={t('common:actions.openSettings')}
          onPress={() => {
            dismissDenial();
            linking.openSettings();
          }}
        />
        <Button
          variant="text"
          label={t('common:actions.cancel')}
          onPress={dismissDenial}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
});
