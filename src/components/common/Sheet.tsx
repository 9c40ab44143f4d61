import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/context';
import {
  createStyles,
  MIN_TOUCH_SIZE,
  radii,
  SCREEN_GUTTER,
  spacing,
} from '../../theme';
import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Overlay } from './Overlay';
import { RowGroup } from './RowGroup';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet, open while mounted. Its children see the root navigator, not the screen's route. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { KeyboardAvoidingView, InputScrollView } = usePlatform().views;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView>
        <Pressable
          style={[styles.spacer, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
          onPress={onClose}
          accessible={false}
          tabIndex={-1}
        />
        <Entrance style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="subtitle" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          <InputScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </InputScrollView>
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

export interface SheetAction extends Omit<ListRowProps, 'onPress'> {
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  actions: SheetAction[];
}

/** A sheet of rows that closes when one is pressed. */
export function ActionSheet({
  title,
  actions,
  onClose,
  children,
}: ActionSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {actions.map(action => (
          <ListRow
            key={action.title}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const useStyles = createStyles(colors => ({
  spacer: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
  },
  title: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  content: { padding: SCREEN_GUTTER, paddingTop: spacing.xs, gap: spacing.md },
}));
