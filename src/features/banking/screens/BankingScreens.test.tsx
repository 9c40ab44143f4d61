import { fireEvent, screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { renderScreen } from '../../../../test/support/renderScreen';

describe('Banking', () => {
  it('finds a bank by the name of one that merged into it', async () => {
    await renderScreen('Banking');

    fireEvent.changeText(
      await screen.findByLabelText('Search banks'),
      'oriental',
    );

    expect(await screen.findByText('Punjab National Bank')).toBeVisible();
    expect(screen.queryByText('HDFC Bank')).toBeNull();
  });

  it('lists a starred bank under Favourites', async () => {
    await renderScreen('Banking');

    fireEvent.press(
      await screen.findByLabelText('Add HDFC Bank to favourites'),
    );

    expect(await screen.findByText('Favourites')).toBeVisible();
    expect(screen.getAllByText('HDFC Bank')).toHaveLength(2);
  });

  it('copies the USSD code on iOS, which cannot dial it from a link', async () => {
    const { store } = await renderScreen('Banking');

    fireEvent.press(await screen.findByLabelText('Dial *99#'));

    expect(store.getState()).toMatchObject({
      copiedTexts: ['*99#'],
      openedLinks: [],
    });
  });

  it('loads the list on retry after a server error', async () => {
    const platform = createFakePlatform();
    const restoreRoute = platform.server.failRoute('get', '/banks');
    await renderScreen('Banking', { platform });
    const retryButton = await screen.findByLabelText('Try again');
    restoreRoute();

    fireEvent.press(retryButton);

    expect(await screen.findByText('HDFC Bank')).toBeVisible();
  });
});

describe('BankDetail', () => {
  it('dates a number that was read on the bank’s site', async () => {
    await renderScreen('BankDetail', { params: { bankId: 'sbi' } });

    expect(
      await screen.findByText(
        'As listed on the bank’s website on 14 Dec 2026.',
      ),
    ).toBeVisible();
  });

  it('says when a number comes only from other lists', async () => {
    await renderScreen('BankDetail', { params: { bankId: 'hdfc' } });

    expect(
      await screen.findByText(/not checked on the bank’s website/),
    ).toBeVisible();
  });

  it('offers no call or SMS for a bank without a confirmed number', async () => {
    await renderScreen('BankDetail', { params: { bankId: 'pnb' } });

    expect(
      await screen.findByText(/couldn’t confirm a missed-call number/),
    ).toBeVisible();
    expect(screen.queryByLabelText(/Give a missed call|^SMS/)).toBeNull();
  });

  it('shows an error when no app opens the link', async () => {
    const { linking } = await renderScreen('BankDetail', {
      params: { bankId: 'sbi' },
    });
    jest
      .spyOn(linking, 'openUrl')
      .mockRejectedValue(new Error('No activity found'));

    fireEvent.press(await screen.findByLabelText('Give a missed call'));

    expect(
      await screen.findByText('No app on this phone can open that.'),
    ).toBeOnTheScreen();
  });
});
