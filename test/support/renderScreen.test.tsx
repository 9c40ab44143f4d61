import { useQuery } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useApiClient } from '../../src/api/client';
import { getResponseStatus } from '../../src/api/errors';
import { createFakePlatform } from './fakePlatform';
import { renderScreen, renderWithProviders } from './renderScreen';

function TemplateTitle() {
  const apiClient = useApiClient();
  const { data, error } = useQuery({
    queryKey: ['content', 'title'],
    queryFn: async () =>
      (await apiClient.get('/templates/birthday-en')).data.title,
  });
  return <Text>{error ? `Status ${getResponseStatus(error)}` : data}</Text>;
}

it('serves fixtures through the app’s API client', async () => {
  await renderWithProviders(<TemplateTitle />);

  expect(await screen.findByText('Happy Birthday')).toBeVisible();
});

it('fails a route on request', async () => {
  const platform = createFakePlatform();
  platform.server.failRoute('get', '/templates/{id}');

  await renderWithProviders(<TemplateTitle />, { platform });

  expect(await screen.findByText('Status 500')).toBeVisible();
});

it('launches the app without a network', async () => {
  await renderScreen('Home', { switches: { isOnline: false } });

  expect(await screen.findByText(/offline/i)).toBeVisible();
});
