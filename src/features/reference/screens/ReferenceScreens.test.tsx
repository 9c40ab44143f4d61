import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createContentRoute } from '../../../../dev/fake-server/routes/content';
import { createFakePlatform } from '../../../../test/support/fakePlatform';
import { renderScreen } from '../../../../test/support/renderScreen';

async function searchFor(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Search'), text);
}

describe('Reference', () => {
  it('searches every kind', async () => {
    await renderScreen('Reference');

    await searchFor('cover');

    expect(await screen.findByText('Riders')).toBeVisible();
    expect(screen.getByText('Term insurance')).toBeVisible();
    expect(screen.getByText('Public Provident Fund')).toBeVisible();
  });

  it('finds a Hindi page by its English title', async () => {
    await renderScreen('Reference', {
      preferences: { 'reference.language.en': 'hi' },
    });

    await searchFor('jeevan anand');

    expect(await screen.findByText('न्यू जीवन आनंद')).toBeVisible();
  });

  it('loads on retry after a server error', async () => {
    const platform = createFakePlatform();
    const restoreRoute = platform.server.failRoute('get', '/content');
    await renderScreen('Reference', { platform });
    const retryButton = await screen.findByLabelText('Try again');
    restoreRoute();

    fireEvent.press(retryButton);

    expect(
      await screen.findByText('No GST on individual premiums'),
    ).toBeVisible();
  });
});

describe('ReferenceList', () => {
  it('shows English where the app’s language has no translation', async () => {
    await renderScreen('ReferenceList', {
      params: { kind: 'plan' },
      language: 'hi',
    });

    expect(await screen.findByText('न्यू जीवन आनंद')).toBeVisible();
    expect(screen.getByText('Term insurance')).toBeVisible();
    expect(screen.queryByText('New Jeevan Anand')).toBeNull();
  });

  it('filters the plans that any insurer sells', async () => {
    await renderScreen('ReferenceList', { params: { kind: 'plan' } });

    fireEvent.press(await screen.findByRole('radio', { name: 'Any insurer' }));

    expect(await screen.findByText('Term insurance')).toBeVisible();
    expect(screen.queryByText('New Jeevan Anand')).toBeNull();
  });

  it('has an empty state', async () => {
    const platform = createFakePlatform();
    platform.server.overrideRoute(createContentRoute([]));

    await renderScreen('ReferenceList', {
      params: { kind: 'article' },
      platform,
    });

    expect(await screen.findByText('Nothing here yet')).toBeVisible();
  });
});

it('shows the empty Bookmarks state without a connection', async () => {
  await renderScreen('ReferenceBookmarks', { switches: { isOnline: false } });

  expect(await screen.findByText('No bookmarks yet')).toBeVisible();
});

describe('ReferenceDetail', () => {
  it('shows a plan’s UIN, as-of date and disclaimer', async () => {
    await renderScreen('ReferenceDetail', {
      params: { kind: 'plan', itemId: 'lic-715' },
    });

    expect(await screen.findByText('512N279V03')).toBeVisible();
    expect(screen.getByText('As of 16 Sep 2026')).toBeVisible();
    expect(screen.getByText(/^Illustrative only/)).toBeVisible();
  });

  it('separates a circular’s summary from its official PDF', async () => {
    await renderScreen('ReferenceDetail', {
      params: { kind: 'circular', itemId: 'free-look-period' },
    });

    expect(
      await screen.findByText(/own summary, not the official circular/),
    ).toBeVisible();
    expect(screen.getByLabelText('Open official PDF')).toBeVisible();
  });

  it('says where to get a form that has no file', async () => {
    await renderScreen('ReferenceDetail', {
      params: { kind: 'form', itemId: 'lic-form-3825' },
    });

    expect(await screen.findByText(/Ask your branch/)).toBeVisible();
    expect(screen.queryByLabelText(/Open.*PDF/)).toBeNull();
  });

  it('copies a message with both names', async () => {
    const { store } = await renderScreen('ReferenceDetail', {
      params: { kind: 'message', itemId: 'birthday-warm' },
      isSignedIn: true,
      profile: { name: 'Meera Shah' },
    });
    await screen.findByText(/Meera Shah$/);

    fireEvent.changeText(screen.getByLabelText('Recipient’s name'), 'Asha');
    fireEvent.press(screen.getByLabelText('Copy'));

    expect(store.getState().copiedTexts).toEqual([
      'Happy birthday, Asha!\n– Meera Shah',
    ]);
  });

  it('shares a visitor’s message in another language without placeholders', async () => {
    const { store } = await renderScreen('ReferenceDetail', {
      params: { kind: 'message', itemId: 'birthday-warm' },
    });

    fireEvent.press(await screen.findByRole('radio', { name: 'ગુજરાતી' }));
    fireEvent.press(screen.getByLabelText('Share'));

    await waitFor(() =>
      expect(store.getState().sharedTexts).toEqual([
        'જન્મદિવસની હાર્દિક શુભેચ્છાઓ!',
      ]),
    );
  });

  it('warns that a marketing message needs the insurer’s approval', async () => {
    await renderScreen('ReferenceDetail', {
      params: { kind: 'message', itemId: 'protection-income' },
    });

    expect(await screen.findByText(/written approval/)).toBeVisible();
  });
});

describe('ReferencePdf', () => {
  async function openForm(options = {}) {
    const platform = await renderScreen('ReferenceDetail', {
      params: { kind: 'form', itemId: 'form-kyc' },
      ...options,
    });
    fireEvent.press(await screen.findByLabelText('Open PDF'));
    return platform;
  }

  it('downloads an unreadable file again', async () => {
    const { server } = await openForm();
    fireEvent(await screen.findByTestId('system-pdf'), 'error');

    fireEvent.press(await screen.findByLabelText('Download again'));

    expect(await screen.findByTestId('system-pdf')).toBeOnTheScreen();
    expect(
      server.requests.filter(request => request.path.endsWith('.pdf')),
    ).toHaveLength(2);
  });

  it('offers a retry and no Print button when the download fails', async () => {
    await openForm({ switches: { isStorageFull: true } });

    expect(await screen.findByLabelText('Try again')).toBeVisible();
    expect(screen.queryByLabelText('Print')).toBeNull();
  });

  it('removes a download', async () => {
    const { fileSystem } = await openForm();
    await screen.findByTestId('system-pdf');
    fireEvent.press(screen.getByLabelText('Back'));

    fireEvent.press(await screen.findByLabelText('Remove download'));

    await waitFor(() =>
      expect(screen.queryByLabelText('Remove download')).toBeNull(),
    );
    expect(await fileSystem.listFiles('documents/reference')).toEqual([]);
  });
});
