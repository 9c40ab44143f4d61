import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithProviders } from '../../test/support/renderScreen';
import { ErrorBoundary } from '../components/common';
import { i18n } from '../i18n';
import { createLazyScreen } from './createLazyScreen';

const loadScreen = async () => ({ default: () => <Text>Loaded</Text> });

it('loads nothing before the screen mounts', () => {
  const loader = jest.fn(loadScreen);

  createLazyScreen(loader);

  expect(loader).not.toHaveBeenCalled();
});

it('renders a loaded screen in the first render of a later mount', async () => {
  const Screen = createLazyScreen(loadScreen);
  render(<Screen />);
  await act(async () => undefined);

  render(<Screen />);

  expect(screen.getByText('Loaded')).toBeOnTheScreen();
});

it('passes a failed load to the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Screen = createLazyScreen(() => Promise.reject(new Error('No module')));

  await renderWithProviders(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );

  expect(
    await screen.findByText(i18n.t('errors.crashTitle')),
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});
