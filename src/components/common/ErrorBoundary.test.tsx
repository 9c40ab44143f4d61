import { createFakePlatform } from '../../../test/support/fakePlatform';
import { renderWithProviders } from '../../../test/support/renderScreen';
import { ErrorBoundary } from './ErrorBoundary';

function CrashingChild(): never {
  throw new Error('Render failed');
}

it('hides the splash screen after a crash', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const hideSplashScreen = jest.fn();

  await renderWithProviders(
    <ErrorBoundary>
      <CrashingChild />
    </ErrorBoundary>,
    { platform: { ...createFakePlatform(), hideSplashScreen } },
  );

  expect(hideSplashScreen).toHaveBeenCalled();
  consoleError.mockRestore();
});
