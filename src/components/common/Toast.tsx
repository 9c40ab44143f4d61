import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  createStyles,
  radii,
  SCREEN_GUTTER,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { NOTICE_APPEARANCES, type NoticeTone } from './Notice';
import type { Action } from './Section';

interface ToastContent {
  message: string;
  tone: NoticeTone;
  action?: Action;
}

interface ToastOptions extends Partial<Omit<ToastContent, 'message'>> {
  /** `top` keeps the toast clear of a share sheet that is about to open. */
  position?: 'top' | 'bottom';
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

export function showToast(
  message: string,
  { tone = 'success', action, position = 'bottom' }: ToastOptions = {},
): void {
  const content: ToastContent = { message, tone, action };
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    props: content,
    // The library lifts a toast above the keyboard only on iOS.
    position: Keyboard.isVisible() ? 'top' : position,
    visibilityTime:
      action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

function ToastCard({ message, tone, action }: ToastContent): ReactElement {
  const styles = useStyles();
  const { icon, accent } = NOTICE_APPEARANCES[tone];
  const color = useTheme().colors.accents[accent];
  return (
    <View style={styles.card}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="smallStrong" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="text"
          size="small"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) =>
    isVisible && <ToastCard {...(props as ToastContent)} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: SCREEN_GUTTER,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
