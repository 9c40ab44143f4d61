import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, type IconName } from '../../../components/common';
import { spacing, useTheme, type AccentName } from '../../../theme';

interface ReviewPointsProps {
  title: string;
  points: string[];
  icon: IconName;
  accent: AccentName;
}

export function ReviewPoints({
  title,
  points,
  icon,
  accent,
}: ReviewPointsProps): ReactElement | null {
  const color = useTheme().colors.accents[accent];
  if (points.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      {points.map((point, index) => (
        <View key={index} style={styles.point}>
          <Icon name={icon} size={20} color={color} />
          <AppText style={styles.text}>{point}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
