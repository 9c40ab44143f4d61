import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  AppText,
  SkeletonBlock,
  SkeletonGroup,
  Touchable,
} from '../../../components/common';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Refresh } from '../../../hooks/useRefresh';
import { CachedImage } from '../../../services/mediaCache';
import { radii, SCREEN_GUTTER, spacing } from '../../../theme';
import { WALLPAPER_ASPECT_RATIO, type Wallpaper } from '../wallpapers';

const CELL_PADDING = 5;
const MIN_CELL_WIDTH = 110;
const SKELETON_ROW_COUNT = 3;

/** A larger font gets wider cells, so that titles do not break inside a word. */
function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SCREEN_GUTTER - CELL_PADDING);
  return Math.max(
    2,
    Math.floor(gridWidth / (MIN_CELL_WIDTH * Math.max(1, fontScale))),
  );
}

interface WallpaperGridProps {
  wallpapers: Wallpaper[];
  refresh: Refresh;
  onSelect: (wallpaper: Wallpaper) => void;
}

export function WallpaperGrid({
  wallpapers,
  refresh,
  onSelect,
}: WallpaperGridProps): ReactElement {
  const language = useLanguage();
  const columnCount = useColumnCount();
  return (
    <FlashList
      key={columnCount}
      data={wallpapers}
      numColumns={columnCount}
      keyExtractor={wallpaper => wallpaper.id}
      renderItem={({ item: wallpaper }) => (
        <Touchable
          label={wallpaper.details.titles[language]}
          onPress={() => onSelect(wallpaper)}
          style={styles.cell}
        >
          <CachedImage
            url={wallpaper.details.thumbUrl}
            style={styles.thumbnail}
          />
          <AppText variant="label" numberOfLines={2}>
            {wallpaper.details.titles[language]}
          </AppText>
        </Touchable>
      )}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.onRefresh}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

export function WallpaperGridSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  return (
    <SkeletonGroup style={[styles.content, styles.skeleton]}>
      {Array.from({ length: SKELETON_ROW_COUNT * columnCount }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <SkeletonBlock
            aspectRatio={WALLPAPER_ASPECT_RATIO}
            borderRadius={radii.md}
          />
          <SkeletonBlock width="70%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_GUTTER - CELL_PADDING,
    paddingBottom: spacing.lg,
  },
  cell: { padding: CELL_PADDING, gap: spacing.xs },
  thumbnail: { aspectRatio: WALLPAPER_ASPECT_RATIO, borderRadius: radii.md },
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 0,
    paddingTop: spacing.md,
    overflow: 'hidden',
  },
});
