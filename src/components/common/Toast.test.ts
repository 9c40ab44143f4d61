import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { showToast } from './Toast';

it.each([
  [false, 'bottom'],
  [true, 'top'],
])(
  'with keyboard visibility %s, shows a toast at the %s',
  (isVisible, position) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
    const show = jest.spyOn(Toast, 'show').mockImplementation();

    showToast('Saved');

    expect(show).toHaveBeenLastCalledWith(
      expect.objectContaining({ position }),
    );
  },
);
