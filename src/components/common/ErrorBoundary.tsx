import {
  Component,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../platform/context';
import { createStyles } from '../../theme';
import { EmptyState } from './EmptyState';

function CrashState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = usePlatform();
  // After a crash during launch, the splash screen would cover this state for good.
  useEffect(() => {
    platform.hideSplashScreen();
  }, [platform]);
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        accent="red"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </View>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashState onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
