import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `filter` is a pill that fills when selected; `choice` is a form option that tints. */
  variant?: 'filter' | 'choice';
  /** `checkbox` shows a check mark when selected. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
}

export function Chip({
  label,
  isSelected,
  onPress,
  variant = 'filter',
  role = 'radio',
  icon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isFilter = variant === 'filter';
  const selectedColor = isFilter ? colors.onPrimary : colors.primary;
  const color = isSelected ? selectedColor : colors.textSecondary;
  const visibleIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          styles[variant],
          isSelected &&
            (isFilter ? styles.selectedFilter : styles.selectedChoice),
        ]}
      >
        {visibleIcon && <Icon name={visibleIcon} size={15} color={color} />}
        <AppText variant="smallStrong" color={color} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  filter: { minHeight: 34, paddingHorizontal: 14, borderRadius: radii.pill },
  choice: {
    minHeight: 38,
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
  },
  selectedFilter: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  selectedChoice: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1 },
}));
