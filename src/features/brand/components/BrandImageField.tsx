import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  ActionSheet,
  AppText,
  Icon,
  Touchable,
  type SheetAction,
} from '../../../components/common';
import type { Profile } from '../../../hooks/api/useProfile';
import type { PickedImage, PickImageRequest } from '../../../platform/types';
import {
  createStyles,
  posterColors,
  radii,
  spacing,
  useTheme,
} from '../../../theme';
import { useImagePicker } from '../hooks/useImagePicker';
import { PermissionDialog } from './PermissionDialog';

const MAX_IMAGE_BYTE_COUNT = 2 * 1024 * 1024;
/** Enough for the largest use, the photo of a profile image. */
const MAX_PIXEL_LENGTH = 800;

interface BrandImageFieldProps {
  kind: 'photo' | 'logo';
  uri: string | null;
  /** Why the server refused the stored image. */
  rejection?: Profile['photoRejection'];
  onChange: (image: PickedImage | null) => void;
}

export function BrandImageField({
  kind,
  uri,
  rejection,
  onChange,
}: BrandImageFieldProps): ReactElement {
  const { t } = useTranslation('brand');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const picker = useImagePicker(image => {
    const exceedsLimit = image.byteCount > MAX_IMAGE_BYTE_COUNT;
    setIsTooLarge(exceedsLimit);
    if (!exceedsLimit) {
      onChange(image);
    }
  });

  function createPickHandler(
    source: PickImageRequest['source'],
    shape: PickImageRequest['shape'],
  ): () => void {
    return () =>
      picker.pickImage({ source, shape, maxPixelLength: MAX_PIXEL_LENGTH });
  }

  const actions: SheetAction[] = [
    {
      icon: 'camera-outline',
      title: t('image.camera'),
      onPress: createPickHandler('camera', 'square'),
    },
    {
      icon: 'crop-outline',
      accent: 'blue',
      title: t('image.gallery'),
      subtitle: t('image.cropped'),
      onPress: createPickHandler('gallery', 'square'),
    },
  ];
  if (kind === 'logo') {
    actions.unshift({
      icon: 'image-outline',
      accent: 'violet',
      title: t('image.wholeLogo'),
      subtitle: t('image.wholeLogoHint'),
      onPress: createPickHandler('gallery', 'original'),
    });
  }
  if (uri) {
    actions.push({
      icon: 'trash-outline',
      accent: 'red',
      title: t(`${kind}.remove`),
      onPress: () => onChange(null),
    });
  }
  const label = t(`${kind}.${uri ? 'change' : 'add'}`);
  const problem = isTooLarge ? 'tooLarge' : rejection;
  const shapeStyle = kind === 'photo' ? styles.photo : styles.logo;

  return (
    <View style={styles.field}>
      <Touchable
        label={label}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tile}
      >
        {uri ? (
          <Image
            source={{ uri }}
            resizeMode={kind === 'photo' ? 'cover' : 'contain'}
            style={[shapeStyle, styles.image]}
          />
        ) : (
          <View style={[shapeStyle, styles.placeholder]}>
            <Icon
              name={kind === 'photo' ? 'camera-outline' : 'shapes-outline'}
              size={26}
              color={colors.primary}
            />
          </View>
        )}
        <AppText variant="smallStrong" tone="primary" align="center">
          {label}
        </AppText>
      </Touchable>
      {problem && (
        <AppText variant="caption" tone="danger" role="alert">
          {t(`image.${problem}`)}
        </AppText>
      )}
      {isSheetOpen && (
        <ActionSheet
          title={label}
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <PermissionDialog picker={picker} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { flex: 1, gap: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  photo: { width: 68, height: 68, borderRadius: 34 },
  logo: { width: 68, height: 68, borderRadius: radii.xs },
  image: { backgroundColor: posterColors.paper },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
