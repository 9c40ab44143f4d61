import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useTheme, type AccentName } from '../../theme';
import { joinDetails } from '../../utils/text';
import { AppText, type TextTone } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/** From this font scale, a button beside the text leaves it about one word per line. */
const STACKED_BUTTON_FONT_SCALE = 1.4;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleTone?: TextTone;
  /** Truncates the title and the subtitle, for text that the user typed. */
  maxLineCount?: number;
  icon?: IconName;
  accent?: AccentName;
  /** Replaces the icon badge, such as an avatar. */
  leading?: ReactNode;
  /** Short text at the end of the row. */
  value?: string;
  /** A control beside the row's own touch target. Replaces the chevron. */
  trailing?: ReactNode;
  /** Like `trailing`, but moves under the text at a large font scale. */
  button?: ReactNode;
  /** Extra content under the subtitle. */
  children?: ReactNode;
  /** What `children` say, for screen readers: the row's label replaces its content. */
  childrenLabel?: string;
  onPress?: () => void;
}

/** Put it in a `RowGroup`, or alone in a `Card` with `isPadded={false}`. */
export function ListRow({
  title,
  subtitle,
  subtitleTone = 'textSecondary',
  maxLineCount,
  icon,
  accent,
  leading,
  value,
  trailing,
  button,
  children,
  childrenLabel,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isButtonStacked = !!button && fontScale >= STACKED_BUTTON_FONT_SCALE;
  const control = button ?? trailing;
  const mainStyle = [styles.main, !isButtonStacked && styles.fill];
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} accent={accent} size={38} />)}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            tone={subtitleTone}
            numberOfLines={maxLineCount}
          >
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {!!value && (
        <AppText
          variant="smallStrong"
          tone="textSecondary"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {onPress && !control && (
        <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
      )}
    </>
  );
  return (
    <View style={!isButtonStacked && styles.row}>
      {onPress ? (
        <Touchable
          label={joinDetails([title, subtitle, childrenLabel, value])}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!control && (
        <View style={isButtonStacked ? styles.stackedButton : styles.trailing}>
          {control}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '45%',
    paddingRight: spacing.md,
  },
  // Aligned with the row's text.
  stackedButton: {
    flexDirection: 'row',
    marginLeft: 64,
    marginRight: spacing.md,
    marginBottom: spacing.md,
  },
});
