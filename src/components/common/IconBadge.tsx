import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTint, radii, useTheme, type AccentName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  accent?: AccentName;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconBadge({
  icon,
  accent = 'emerald',
  size = 40,
  shape = 'circle',
}: IconBadgeProps): ReactElement {
  const color = useTheme().colors.accents[accent];
  const borderRadius = shape === 'circle' ? radii.pill : size / 4;
  return (
    <View
      style={[
        styles.badge,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: getTint(color),
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
