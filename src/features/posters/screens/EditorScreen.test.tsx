import { fireEvent, screen } from '@testing-library/react-native';
import { buildTemplate } from '../../../../dev/fake-server/fixtures/templates';
import { pressButton } from '../../../../test/support/pressButton';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';

async function renderEditor(language: 'en' | 'hi' = 'en') {
  await renderScreen('Editor', {
    params: { template: buildTemplate({ language }) },
    isSignedIn: true,
    records: { client: [buildClient({ name: 'Asha' })] },
  });
  return screen.findByLabelText('Heading');
}

it('draws the typed heading on the preview', async () => {
  fireEvent.changeText(await renderEditor(), ' Dear Asha ');
  expect(screen.getByLabelText('Poster preview')).toHaveTextContent(
    /^Dear Asha/,
  );
});

it('asks before a typed heading is discarded', async () => {
  fireEvent.changeText(await renderEditor(), 'Dear Asha');
  await pressButton('Back');
  expect(
    await screen.findByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

it("addresses a picked client in the poster's language", async () => {
  await renderEditor('hi');
  await pressButton('Use a client’s name');
  await pressButton(/^Asha/);
  expect(await screen.findByDisplayValue('प्रिय Asha')).toBeOnTheScreen();
});
