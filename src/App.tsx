import { useEffect, type ReactElement } from 'react';
import { AppProviders, type AppProps } from './AppProviders';
import { LanguageScreen } from './features/onboarding';
import { ReminderScheduler } from './features/outreach';
import { RootNavigator } from './navigation/RootNavigator';
import { usePlatform } from './platform/context';
import { useSettings } from './store/settingsStore';

function AppContent(): ReactElement {
  const platform = usePlatform();
  const hasLanguage = useSettings(settings => settings.language !== null);
  useEffect(() => {
    platform.hideSplashScreen();
  }, [platform]);
  return hasLanguage ? (
    <>
      <RootNavigator />
      <ReminderScheduler />
    </>
  ) : (
    <LanguageScreen />
  );
}

export function App(props: AppProps): ReactElement {
  return (
    <AppProviders {...props}>
      <AppContent />
    </AppProviders>
  );
}
