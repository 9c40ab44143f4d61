import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

it('copies the text unchanged', () => {
  clipboard.copyText('શુભ દીપાવલી\nA & B');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('શુભ દીપાવલી\nA & B');
});
