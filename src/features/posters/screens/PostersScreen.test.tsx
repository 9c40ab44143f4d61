import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { pressButton } from '../../../../test/support/pressButton';
import { renderScreen } from '../../../../test/support/renderScreen';

async function renderGallery(platform = createFakePlatform()) {
  await renderScreen('Posters', { platform });
  await screen.findByText('Happy Anniversary');
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search posters'), text);
}

it('searches the templates on the phone when the server fails', async () => {
  const platform = createFakePlatform();
  await renderGallery(platform);
  platform.server.failRoute('get', '/templates');

  typeSearch('birthday');

  await waitForElementToBeRemoved(() => screen.getByText('Happy Anniversary'));
  expect(await screen.findByText('Happy Birthday')).toBeOnTheScreen();
});

it('empties the search field when the filters are cleared', async () => {
  await renderGallery();
  typeSearch('zzzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('Happy Anniversary')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search posters')).toHaveDisplayValue('');
});
