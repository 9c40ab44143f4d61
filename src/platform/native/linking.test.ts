import { Linking } from 'react-native';
import { linking } from './linking';

it('treats a rejected probe as an absent app', async () => {
  jest
    .mocked(Linking.canOpenURL)
    .mockRejectedValue(
      new Error('Add whatsapp to LSApplicationQueriesSchemes'),
    );

  expect(await linking.canOpenUrl('whatsapp://send')).toBe(false);
});

it('opens a URL without encoding it again', async () => {
  await linking.openUrl('https://wa.me/919876543210?text=A%20%26%20B');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://wa.me/919876543210?text=A%20%26%20B',
  );
});

it('reports the launching link to the first subscriber only', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('pehchaan://today');
  const listener = jest.fn();

  linking.subscribeToLinks(listener);
  linking.subscribeToLinks(listener);
  await Linking.getInitialURL();

  expect(listener.mock.calls).toEqual([['pehchaan://today']]);
});
