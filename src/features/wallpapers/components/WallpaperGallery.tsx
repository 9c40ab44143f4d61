import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, FilterChips } from '../../../components/common';
import type { Refresh } from '../../../hooks/useRefresh';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { isTranslatedCategory, type Wallpaper } from '../wallpapers';
import { WallpaperGrid } from './WallpaperGrid';

interface WallpaperGalleryProps {
  wallpapers: Wallpaper[];
  refresh: Refresh;
}

export function WallpaperGallery({
  wallpapers,
  refresh,
}: WallpaperGalleryProps): ReactElement {
  const { t } = useTranslation(['wallpapers', 'common']);
  const navigation = useNavigation();
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);
  const categories = [
    ...new Set(wallpapers.map(({ details }) => details.category)),
  ];
  // A refresh may remove the chosen category.
  const category = categories.find(name => name === chosenCategory) ?? null;

  if (wallpapers.length === 0) {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        accent="rose"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: refresh.onRefresh }}
      />
    );
  }
  return (
    <>
      <View style={styles.filters}>
        <FilterChips
          label={t('category')}
          options={[
            { value: null, label: t('common:all') },
            ...categories.map(value => ({
              value,
              label: isTranslatedCategory(value)
                ? t(`categories.${value}`)
                : value,
            })),
          ]}
          value={category}
          onChange={setChosenCategory}
        />
      </View>
      <WallpaperGrid
        key={category}
        wallpapers={wallpapers.filter(
          ({ details }) => category === null || details.category === category,
        )}
        refresh={refresh}
        onSelect={wallpaper =>
          navigation.navigate('WallpaperDetail', { wallpaper })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.xs },
});
