import { render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { Overlay, OverlayHost } from './Overlay';

jest.mock('../../theme', () => ({ createStyles: () => () => ({}) }));

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

it('gives Back to the top overlay after the one beneath it renders again', () => {
  const listeners = new Set<BackListener>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  const closeDialog = jest.fn();
  const renderOverlays = () => (
    <>
      <Overlay label="Sheet" onClose={jest.fn()} />
      <Overlay label="Dialog" onClose={closeDialog} />
    </>
  );
  render(renderOverlays()).rerender(renderOverlays());

  [...listeners].at(-1)?.({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(closeDialog).toHaveBeenCalledTimes(1);
});

it('hides a covered overlay from screen readers', () => {
  render(
    <OverlayHost>
      <Overlay label="Sheet" onClose={jest.fn()} />
      <Overlay label="Dialog" onClose={jest.fn()} />
    </OverlayHost>,
  );

  expect(screen.queryAllByLabelText(/Sheet|Dialog/)).toEqual([
    screen.getByLabelText('Dialog'),
  ]);
});
