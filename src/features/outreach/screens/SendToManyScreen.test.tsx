import { fireEvent, screen } from '@testing-library/react-native';
import { getRouteName } from '../../../../dev/navigateToRoute';
import { pressButton } from '../../../../test/support/pressButton';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

async function typeMessage(message: string) {
  await renderScreen('SendToMany', {
    isSignedIn: true,
    records: { client: [buildClient()] },
  });
  fireEvent.changeText(await screen.findByLabelText('Message'), message);
}

it('asks before leaving with a typed message', async () => {
  await typeMessage('Hello');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves without a question once the queue holds the message', async () => {
  await typeMessage('Hello');
  await pressButton('Start with 1 person');
  await screen.findByText('1 of 1');

  await pressButton('Back');

  expect(getRouteName()).toBe('Home');
});
