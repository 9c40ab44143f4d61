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
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Section';

export type NoticeTone = 'info' | 'success' | 'warning' | 'error';

export const NOTICE_APPEARANCES: Record<
  NoticeTone,
  { icon: IconName; accent: AccentName }
> = {
  info: { icon: 'information-circle', accent: 'blue' },
  success: { icon: 'checkmark-circle', accent: 'emerald' },
  warning: { icon: 'warning', accent: 'amber' },
  error: { icon: 'alert-circle', accent: 'red' },
};

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  action?: Action;
}

export function Notice({
  message,
  tone = 'info',
  action,
}: NoticeProps): ReactElement {
  const { icon, accent } = NOTICE_APPEARANCES[tone];
  const color = useTheme().colors.accents[accent];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} size={18} color={color} />
      <View style={styles.body}>
        <AppText variant="small">{message}</AppText>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
  },
});
