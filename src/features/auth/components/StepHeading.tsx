import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, IconBadge, type IconName } from '../../../components/common';
import { spacing } from '../../../theme';

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StepHeading({
  icon,
  title,
  message,
}: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <IconBadge icon={icon} size={64} />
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
  },
});
