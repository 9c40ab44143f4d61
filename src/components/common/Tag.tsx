import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getTint,
  radii,
  spacing,
  useTheme,
  type AccentName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  accent?: AccentName;
  icon?: IconName;
}

/** A status label that cannot be pressed. */
export function Tag({ label, accent = 'slate', icon }: TagProps): ReactElement {
  const color = useTheme().colors.accents[accent];
  return (
    <View style={[styles.tag, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.xs,
  },
  label: { flexShrink: 1 },
});
