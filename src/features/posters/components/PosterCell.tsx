import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/common';
import { createStyles, posterColors, radii } from '../../../theme';
import { joinDetails } from '../../../utils/text';

const PLAY_BADGE_SIZE = 36;

interface PosterCellProps extends PropsWithChildren {
  title: string;
  detail: string;
  isVideo: boolean;
  onPress: () => void;
}

export function PosterCell({
  title,
  detail,
  isVideo,
  onPress,
  children,
}: PosterCellProps): ReactElement {
  const { t } = useTranslation('posters');
  const styles = useStyles();
  // One line at the normal font size keeps the grid's columns level.
  const titleLineCount = Math.ceil(useWindowDimensions().fontScale);
  const details = joinDetails([detail, isVideo && t('video')]);
  return (
    <Touchable label={joinDetails([title, details])} onPress={onPress}>
      <View>
        {children}
        <View style={[StyleSheet.absoluteFill, styles.outline]}>
          {isVideo && (
            <View style={styles.playBadge}>
              <Icon name="play" size={16} color={posterColors.paper} />
            </View>
          )}
        </View>
      </View>
      <AppText
        variant="smallStrong"
        numberOfLines={titleLineCount}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText
        variant="caption"
        tone="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.details}
      >
        {details}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  // Artwork with a white edge would otherwise merge with the screen.
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
  },
  playBadge: {
    width: PLAY_BADGE_SIZE,
    height: PLAY_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.pill,
    backgroundColor: posterColors.darkPanel,
  },
  // Every script gets the Indic line height, so that cells in different languages are equally high.
  title: { marginTop: 6, lineHeight: 21 },
  details: { lineHeight: 19 },
}));
