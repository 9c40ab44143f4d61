import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import { posterColors, radii, spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';

interface PosterCellProps extends PropsWithChildren {
  title: string;
  detail: string;
  /** Marks the cell as a video. */
  videoLabel?: string;
  onPress: () => void;
}

export function PosterCell({
  title,
  detail,
  videoLabel,
  onPress,
  children,
}: PosterCellProps): ReactElement {
  // One line at the normal font size keeps the grid's columns level.
  const titleLineCount = Math.ceil(useWindowDimensions().fontScale);
  return (
    <Touchable
      label={joinDetails([title, detail, videoLabel])}
      onPress={onPress}
      style={styles.cell}
    >
      {children}
      {videoLabel !== undefined && (
        <View style={styles.videoBadge}>
          <Icon name="play" size={12} color={posterColors.paper} />
          <AppText
            variant="label"
            color={posterColors.paper}
            maxFontSizeMultiplier={1.3}
          >
            {videoLabel}
          </AppText>
        </View>
      )}
      <View>
        <AppText variant="smallStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          tone="textSecondary"
          maxFontSizeMultiplier={1.3}
        >
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { gap: 6 },
  videoBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: posterColors.darkPanel,
  },
});
