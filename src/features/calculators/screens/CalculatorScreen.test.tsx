import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { defineFakeRoute } from '../../../../dev/fake-server/fakeRoute';
import { fakeFundFeed } from '../../../../dev/fake-server/fixtures/funds';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { buildClient } from '../../../../test/support/recordBuilders';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createId } from '../../../database/records';
import { DEFAULT_SCHEME_RATES } from '../model/context';

function renderCalculator(
  calculatorId: string,
  options: Omit<Parameters<typeof renderScreen>[1], 'params'> = {},
) {
  return renderScreen('Calculator', { params: { calculatorId }, ...options });
}

function createPlatformWithNewRates(
  responseDelay: Promise<void> = Promise.resolve(),
) {
  const platform = createFakePlatform();
  const items = DEFAULT_SCHEME_RATES.map(rate => ({
    ...rate,
    ratePct: 7.5,
    asOfDate: '2027-01-01',
    validUntilDate: '2027-03-31',
  }));
  platform.server.overrideRoute(
    defineFakeRoute('get', '/schemerates', () =>
      responseDelay.then(() => ({ items, nextPage: null })),
    ),
  );
  return platform;
}

it('updates the text and the result from a slider', async () => {
  await renderCalculator('sip');
  await screen.findByLabelText('Period');
  const periodSlider = screen.getByLabelText('Period slider: 15 years');
  fireEvent(periodSlider, 'valueChange', 19);
  expect(screen.getByLabelText('Period')).toHaveDisplayValue('20');
  expect(screen.getByTestId('calculator-result')).toHaveTextContent(
    /₹99,91,479/,
  );
});

it('keeps the period when its unit changes', async () => {
  await renderCalculator('emi');
  fireEvent.changeText(await screen.findByLabelText('Period'), '5');
  await userEvent.press(screen.getByRole('radio', { name: 'Months' }));
  expect(screen.getByLabelText('Period')).toHaveDisplayValue('60');
});

it('keeps the height when its unit changes', async () => {
  await renderCalculator('bmi');
  fireEvent.changeText(await screen.findByLabelText('Height'), '182.5');
  await userEvent.press(screen.getByRole('radio', { name: 'Feet and inches' }));
  expect(screen.getByLabelText('Height: feet')).toHaveDisplayValue('6');
  expect(screen.getByLabelText('Height: inches')).toHaveDisplayValue('0');
});

it('updates the table when the input pauses', async () => {
  await renderCalculator('sip');
  fireEvent.changeText(await screen.findByLabelText('Period'), '20');
  expect(
    await screen.findByRole('button', { name: 'Show all 20 rows' }),
  ).toBeOnTheScreen();
});

it('restores the defaults from the help sheet', async () => {
  await renderCalculator('sip');
  fireEvent.changeText(await screen.findByLabelText('Period'), '99');
  await userEvent.press(
    screen.getByRole('button', { name: 'How this is calculated' }),
  );
  await userEvent.press(
    await screen.findByRole('button', { name: 'Reset to defaults' }),
  );
  expect(screen.getByLabelText('Period')).toHaveDisplayValue('15');
});

it('opens a year of the repayment schedule to its months', async () => {
  await renderCalculator('emi');
  await userEvent.press(await screen.findByRole('button', { name: /^2 · ₹/ }));
  expect(screen.getByText('EMI 13')).toBeOnTheScreen();
});

it("takes the server's scheme rate and its date as the default", async () => {
  await renderCalculator('ppf', { platform: createPlatformWithNewRates() });
  expect(
    await screen.findByText('Rate as of Jan–Mar 2027: 7.5%.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('7.5');
});

it("keeps an edited rate when the server's rate arrives", async () => {
  let sendResponse = () => {};
  const responseDelay = new Promise<void>(resolve => (sendResponse = resolve));
  await renderCalculator('ppf', {
    platform: createPlatformWithNewRates(responseDelay),
  });
  fireEvent.changeText(await screen.findByLabelText('Interest rate'), '8');
  sendResponse();
  await screen.findByText('Rate as of Jan–Mar 2027: 7.5%.');
  expect(screen.getByLabelText('Interest rate')).toHaveDisplayValue('8');
});

it('says that data is unavailable when the NAV feed is empty', async () => {
  const platform = createFakePlatform();
  platform.server.overrideRoute(
    defineFakeRoute('get', '/funds', () => ({ items: [], nextPage: null })),
  );
  await renderCalculator('pastSip', { platform });
  expect(await screen.findByText('Data unavailable')).toBeOnTheScreen();
});

it('retries a fund whose history failed to load', async () => {
  const platform = createFakePlatform();
  const restoreRoute = platform.server.failRoute('get', '/funds/{code}/navs');
  await renderCalculator('navViewer', {
    platform,
    preferences: { recentFunds: [fakeFundFeed.fund] },
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();
  await userEvent.press(retryButton);
  expect(await screen.findByText('NAV on 1 Jan 2025')).toBeOnTheScreen();
});

it("starts from the client's date of birth", async () => {
  const client = buildClient({ dob: '1984-03-09' });
  await renderScreen('Calculator', {
    params: { calculatorId: 'age', clientId: client.id },
    isSignedIn: true,
    records: { client: [client] },
  });
  expect(await screen.findByText('9 Mar 1984')).toBeOnTheScreen();
});

it('explains a calculator that this version lacks', async () => {
  await renderCalculator('unknownCalculator');
  expect(await screen.findByText('Calculator not found')).toBeOnTheScreen();
});

it('lists the calculator that was opened last as recent', async () => {
  await renderScreen('Calculators');
  await userEvent.press(await screen.findByRole('button', { name: 'BMI' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  expect(await screen.findAllByRole('button', { name: 'BMI' })).toHaveLength(2);
});

it("deletes a saved calculation from the client's screen after confirmation", async () => {
  const client = buildClient();
  const { createdAt, updatedAt } = client;
  const calcRun = {
    id: createId(),
    createdAt,
    updatedAt,
    calcType: 'emi',
    clientId: client.id,
    inputs: {},
    outputs: {},
  };
  await renderScreen('ClientDetail', {
    params: { clientId: client.id },
    isSignedIn: true,
    records: { client: [client], calcRun: [calcRun] },
  });
  await userEvent.press(
    await screen.findByRole('button', { name: 'Delete EMI' }),
  );
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('Add a calculation')).toBeOnTheScreen();
});
