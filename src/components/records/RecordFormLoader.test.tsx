import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  defineFakeRoute,
  FakeProblem,
} from '../../../dev/fake-server/fakeRoute';
import {
  fakeSession,
  fakeSignInCode,
} from '../../../dev/fake-server/fixtures/account';
import { createSyncRoutes } from '../../../dev/fake-server/routes/sync';
import { getRouteName, navigateToRoute } from '../../../dev/navigateToRoute';
import { setSwitches } from '../../../dev/stand-ins/deviceStore';
import type { FakePlatform } from '../../../test/support/fakePlatform';
import { pressButton } from '../../../test/support/pressButton';
import {
  buildClient,
  buildGoal,
  buildPolicy,
  buildTask,
} from '../../../test/support/recordBuilders';
import { renderScreen } from '../../../test/support/renderScreen';
import type { Schemas } from '../../api/types';
import {
  createId,
  type Entity,
  type RecordKey,
  type RecordOf,
} from '../../database/records';

const client = buildClient();
const policy = buildPolicy({ clientId: client.id });
const goal = buildGoal({ clientId: client.id });
const records = { client: [client], policy: [policy], goal: [goal] };

const FORMS = {
  ClientForm: { params: { clientId: client.id }, label: 'Full name' },
  PolicyForm: {
    params: { clientId: client.id, policyId: policy.id },
    label: 'Plan name',
  },
  GoalForm: { params: { goalId: goal.id }, label: 'Cost today' },
  NeedsAnalysisForm: {
    params: { clientId: client.id },
    label: 'Yearly income',
  },
};
type FormName = keyof typeof FORMS;
const TYPED_TEXT = '725';

async function typeInForm(formName: FormName): Promise<FakePlatform> {
  const { params, label } = FORMS[formName];
  const platform = await renderScreen(formName, {
    isSignedIn: true,
    params,
    records,
  });
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, TYPED_TEXT));
  return platform;
}

/** A reconnection starts a sync. */
async function reconnect({ store }: FakePlatform): Promise<void> {
  await act(async () => setSwitches(store, { isOnline: false }));
  await act(async () => setSwitches(store, { isOnline: true }));
}

async function expireSession(platform: FakePlatform): Promise<void> {
  platform.server.failRoute(
    'post',
    '/sync',
    new FakeProblem(401, 'unauthorized'),
  );
  await reconnect(platform);
  await screen.findByRole('button', { name: 'Sign in' });
  createSyncRoutes([]).forEach(route => platform.server.overrideRoute(route));
}

async function signIn({ server }: FakePlatform, userId: string): Promise<void> {
  server.overrideRoute(
    defineFakeRoute('post', '/auth/verify', () => ({
      token: 'new-token',
      userId,
    })),
  );
  await pressButton('Sign in');
  fireEvent.changeText(
    await screen.findByLabelText('Mobile number'),
    '9876543210',
  );
  await pressButton('Send code');
  fireEvent.changeText(
    await screen.findByLabelText('6-digit code'),
    fakeSignInCode,
  );
  await waitFor(() => expect(getRouteName()).not.toBe('SignIn'));
}

async function deleteOnOtherPhone(
  platform: FakePlatform,
  keys: RecordKey[],
): Promise<void> {
  const changes = keys.map(({ entity, id }) => ({
    entity,
    record: { id, updatedAt: new Date().toISOString(), deleted: true },
  })) as Schemas['SyncChange'][];
  platform.server.overrideRoute(
    defineFakeRoute('post', '/sync', ({ body }) => ({
      results: body.mutations.map(({ id }) => ({
        id,
        status: 'applied' as const,
      })),
      changes,
      cursor: body.cursor,
      hasMore: false,
      syncEpoch: 'fake-epoch',
    })),
  );
  await reconnect(platform);
}

function getLastPushedRecord({ server }: FakePlatform, entity: Entity) {
  return server.requests
    .filter(request => request.path === '/sync')
    .flatMap(request => (request.body as Schemas['SyncRequest']).mutations)
    .filter(mutation => mutation.entity === entity)
    .at(-1)?.record as RecordOf<Entity> | undefined;
}

it('opens with a change that was made since the form was last open', async () => {
  const task = buildTask({ title: 'Call Asha' });
  await renderScreen('Tasks', { isSignedIn: true, records: { task: [task] } });
  await screen.findByText(task.title);
  act(() => navigateToRoute('TaskForm', { taskId: task.id }));
  await pressButton('Cancel');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Call Asha/ }));
  await waitFor(() => expect(screen.queryByText(task.title)).toBeNull());

  act(() => navigateToRoute('TaskForm', { taskId: task.id }));

  expect(await screen.findByRole('switch')).toBeChecked();
});

describe('after a 401', () => {
  it.each(Object.keys(FORMS) as FormName[])(
    '%s has its input again when the same account signs in',
    async formName => {
      const platform = await typeInForm(formName);
      await expireSession(platform);

      await signIn(platform, fakeSession.userId);

      expect(
        await screen.findByLabelText(FORMS[formName].label),
      ).toHaveDisplayValue(TYPED_TEXT);
    },
  );

  it('hides the form from a visitor', async () => {
    await expireSession(await typeInForm('ClientForm'));

    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('hides the form from another account', async () => {
    const platform = await typeInForm('ClientForm');
    await expireSession(platform);

    await signIn(platform, createId());

    expect(
      await screen.findByText('This belongs to another account'),
    ).toBeVisible();
    expect(screen.queryByLabelText('Full name')).toBeNull();
  });

  it('asks before closing the hidden form', async () => {
    await expireSession(await typeInForm('ClientForm'));

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('Send to many has its message again after sign-in', async () => {
    const platform = await renderScreen('SendToMany', {
      isSignedIn: true,
      records,
    });
    fireEvent.changeText(await screen.findByLabelText('Message'), TYPED_TEXT);
    await expireSession(platform);

    await signIn(platform, fakeSession.userId);

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      TYPED_TEXT,
    );
  });
});

describe('after a deletion on another phone', () => {
  const clientKey = { entity: 'client', id: client.id } as const;

  it('saves the input to a copy of the client', async () => {
    const platform = await typeInForm('ClientForm');
    await deleteOnOtherPhone(platform, [clientKey]);

    await pressButton('Restore and continue');
    await pressButton('Save');

    await waitFor(() =>
      expect(getLastPushedRecord(platform, 'client')).toMatchObject({
        id: expect.not.stringMatching(client.id),
        name: TYPED_TEXT,
      }),
    );
  });

  it('saves a policy under the copy of its client', async () => {
    const platform = await typeInForm('PolicyForm');
    await deleteOnOtherPhone(platform, [
      clientKey,
      { entity: 'policy', id: policy.id },
    ]);

    await screen.findByText('This client was deleted');
    await pressButton('Restore and continue');
    await screen.findByText('This policy was deleted');
    await pressButton('Restore and continue');
    await pressButton('Save');

    await waitFor(() =>
      expect(getLastPushedRecord(platform, 'policy')).toMatchObject({
        clientId: getLastPushedRecord(platform, 'client')?.id,
        planName: TYPED_TEXT,
      }),
    );
  });

  it('saves a goal without its deleted client', async () => {
    const platform = await typeInForm('GoalForm');
    await deleteOnOtherPhone(platform, [
      clientKey,
      { entity: 'goal', id: goal.id },
    ]);

    await pressButton('Restore and continue');
    await pressButton('Save');

    await waitFor(() =>
      expect(getLastPushedRecord(platform, 'goal')).toMatchObject({
        clientId: null,
        targetToday: Number(TYPED_TEXT),
      }),
    );
  });
});
