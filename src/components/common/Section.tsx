import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** A labelled callback, rendered as a button by the component that receives it. */
export interface Action {
  label: string;
  /** Replaces `label` for screen readers when several actions share one. */
  accessibilityLabel?: string;
  onPress: () => void;
}

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: Action;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="subtitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={styles.action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // Keeps the 48 dp target from adding to the header's height.
  action: { marginVertical: -spacing.md, maxWidth: '50%' },
});
