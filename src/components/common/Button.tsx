import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  getTint,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
  type Colors,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'solid'
  | 'outline'
  | 'tinted'
  | 'text'
  | 'danger'
  | 'dangerTinted'
  | 'onHero';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a pill for rows; its touch target is still 48 dp. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Replaces `label` for screen readers when several buttons share one. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  content: string;
  fill?: string;
  border?: string;
}

function getButtonColors(colors: Colors): Record<ButtonVariant, ButtonColors> {
  return {
    solid: { content: colors.onPrimary, fill: colors.primary },
    outline: { content: colors.primary, border: colors.primary },
    tinted: { content: colors.primary, fill: colors.primaryTint },
    text: { content: colors.primary },
    danger: { content: colors.onDanger, fill: colors.danger },
    dangerTinted: {
      content: colors.accents.red,
      fill: getTint(colors.accents.red),
    },
    onHero: { content: colors.hero.gradientEnd, fill: colors.hero.text },
  };
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  size = 'regular',
  icon,
  accessibilityLabel,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const {
    content,
    fill,
    border = 'transparent',
  } = getButtonColors(useTheme().colors)[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.face,
          styles[size],
          variant === 'text' && styles.textFace,
          { backgroundColor: fill, borderColor: border },
        ]}
      >
        {isLoading ? (
          <ActivityIndicator size="small" color={content} aria-hidden />
        ) : (
          icon && (
            <Icon
              name={icon}
              size={size === 'small' ? 16 : 18}
              color={content}
            />
          )
        )}
        <AppText
          variant={size === 'small' ? 'smallStrong' : 'bodyStrong'}
          color={content}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1.5,
  },
  regular: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radii.md,
  },
  small: {
    minHeight: 32,
    paddingVertical: spacing.xs,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  textFace: { paddingHorizontal: 0, borderWidth: 0 },
  label: { flexShrink: 1 },
});
