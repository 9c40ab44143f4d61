import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import {
  getFontStyle,
  getTint,
  radii,
  useTheme,
  type AccentName,
} from '../../theme';
import { getInitials } from '../../utils/text';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  imageUri?: string | null;
  size?: number;
  /** Tints the circle; without it the circle is solid primary. */
  accent?: AccentName;
}

/** A photo, else the name's initials, else a person icon. */
export function Avatar({
  name,
  imageUri,
  size = 40,
  accent,
}: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const initials = getInitials(name);
  const color = accent ? colors.accents[accent] : colors.onPrimary;
  const backgroundColor = accent ? getTint(color) : colors.primary;
  const dimensions = { width: size, height: size };
  if (imageUri) {
    return (
      <Image
        source={{ uri: imageUri }}
        style={[styles.circle, dimensions]}
        aria-hidden
      />
    );
  }
  return (
    <View style={[styles.circle, dimensions, { backgroundColor }]} aria-hidden>
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[getFontStyle(initials, size * 0.36, 700), { color }]}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
