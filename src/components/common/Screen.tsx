import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../platform/context';
import { createStyles, SCREEN_GUTTER, spacing, useTheme } from '../../theme';
import { ScreenHeader, type ScreenKind } from './ScreenHeader';
import { FAB_CLEARANCE } from './Fab';
import { OfflineBanner } from './OfflineBanner';

interface ScreenLayoutProps extends PropsWithChildren {
  title: string;
  kind?: ScreenKind;
  headerActions?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** False gives the children the whole unpadded body, for a virtualised list. */
  isScrollable?: boolean;
  /** Stays above the keyboard and the home bar. Usually a `ButtonRow`. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  scrollRef?: Ref<ScrollView>;
}

/** Header, offline banner, body and footer, clear of the system bars and the keyboard. */
export function Screen({
  title,
  kind = 'stack',
  headerActions,
  header,
  isScrollable = true,
  footer,
  floatingAction,
  refresh,
  scrollRef,
  children,
}: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { KeyboardAvoidingView, InputScrollView } = usePlatform().views;
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab.
  const paddingBottom = kind === 'tab' ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom }]}>
      <KeyboardAvoidingView>
        {header ?? (
          <ScreenHeader title={title} kind={kind} actions={headerActions} />
        )}
        <OfflineBanner />
        <View style={styles.body}>
          {isScrollable ? (
            <InputScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                !!floatingAction && styles.contentAboveFab,
              ]}
              refreshControl={
                refresh && (
                  <RefreshControl
                    refreshing={refresh.isRefreshing}
                    onRefresh={refresh.onRefresh}
                    colors={[colors.primary]}
                    tintColor={colors.primary}
                  />
                )
              }
            >
              {children}
            </InputScrollView>
          ) : (
            children
          )}
          {floatingAction}
        </View>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: SCREEN_GUTTER, gap: spacing.lg },
  contentAboveFab: { paddingBottom: FAB_CLEARANCE },
  footer: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
}));
