import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type AccentName } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { Action } from './Section';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  accent?: AccentName;
  title: string;
  message?: string;
  action?: Action;
  /** For use inside a card or section rather than as a whole screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  accent,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, isCompact ? styles.compact : styles.full]}>
      <IconBadge icon={icon} accent={accent} size={isCompact ? 56 : 88} />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'bodyStrong' : 'title'}
          role="heading"
          align="center"
        >
          {title}
        </AppText>
        {!!message && (
          <AppText
            variant={isCompact ? 'small' : 'body'}
            tone="textSecondary"
            align="center"
          >
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'tinted' : 'solid'}
          size={isCompact ? 'small' : 'regular'}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center' },
  full: { flexGrow: 1, padding: spacing.xl, gap: spacing.lg },
  compact: { padding: spacing.lg, gap: spacing.md },
  texts: { gap: spacing.xs, maxWidth: '100%' },
  action: { minWidth: 160, maxWidth: '100%' },
});
