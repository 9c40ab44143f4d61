import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common';
import { spacing } from '../../../theme';

interface StepHeadingProps {
  badge: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({
  badge,
  title,
  message,
}: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      {badge}
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <AppText tone="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
