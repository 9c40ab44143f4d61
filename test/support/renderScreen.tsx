import { act, renderAsync, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { useEffect, type ReactElement } from 'react';
import {
  fakeProfile,
  fakeSession,
} from '../../dev/fake-server/fixtures/account';
import { createProfileRoutes } from '../../dev/fake-server/routes/profile';
import { createSyncRoutes } from '../../dev/fake-server/routes/sync';
import { createAxiosAdapter } from '../../dev/fake-server/transports';
import { getRouteName, navigateToRoute } from '../../dev/navigateToRoute';
import {
  setSwitches,
  type DeviceSwitches,
} from '../../dev/stand-ins/deviceStore';
import type { Schemas } from '../../src/api/types';
import { App } from '../../src/App';
import { AppProviders } from '../../src/AppProviders';
import type { Entity, RecordOf } from '../../src/database/records';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/navigation/types';
import { useConnectionStore } from '../../src/store/connectionStore';
import { useSessionStore } from '../../src/store/sessionStore';
import { createFakePlatform, type FakePlatform } from './fakePlatform';
import {
  createStoredValues,
  defaultSettings,
  type StoredSettings,
} from './storedValues';

// The first render of a test file also compiles the app.
const LAUNCH_TIMEOUT_MS = 60_000;

type ParamList = RootStackParamList & TabParamList;

export interface RenderOptions extends Partial<StoredSettings> {
  /** Pass one to prepare its server or storage, or to relaunch on the same phone. */
  platform?: FakePlatform;
  isSignedIn?: boolean;
  /** Changes to the server's profile, or null for an account without one. */
  profile?: Partial<Schemas['Profile']> | null;
  /** Records that the first sync pulls. */
  records?: { [E in Entity]?: RecordOf<E>[] };
  switches?: Partial<DeviceSwitches>;
}

function prepareServer(
  { server }: FakePlatform,
  { profile, records }: RenderOptions,
): void {
  if (profile !== undefined) {
    createProfileRoutes(profile && { ...fakeProfile, ...profile }).forEach(
      route => server.overrideRoute(route),
    );
  }
  if (records) {
    const changes = Object.entries(records).flatMap(([entity, list]) =>
      list.map(record => ({ entity, record }) as Schemas['SyncChange']),
    );
    createSyncRoutes(changes).forEach(route => server.overrideRoute(route));
  }
}

async function preparePlatform(options: RenderOptions): Promise<FakePlatform> {
  const {
    platform = createFakePlatform(),
    isSignedIn,
    switches = {},
  } = options;
  const storedValues = createStoredValues(
    { ...defaultSettings, ...options },
    isSignedIn ? fakeSession : undefined,
  );
  for (const [key, value] of Object.entries(storedValues)) {
    await platform.keyValueStorage.setItem(key, value);
  }
  if (isSignedIn) {
    await platform.tokenStorage.setToken(fakeSession.token);
  }
  setSwitches(platform.store, switches);
  prepareServer(platform, options);
  axios.defaults.adapter = createAxiosAdapter(platform.server, platform.store);
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  return platform;
}

/** Renders `element` inside the app's providers, without a navigator. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<FakePlatform> {
  const platform = await preparePlatform(options);
  const handleMount = jest.fn();
  await renderAsync(
    <AppProviders platform={platform} apiBaseUrl={platform.server.url}>
      {element}
      <MountListener onMount={handleMount} />
    </AppProviders>,
  );
  await waitFor(() => expect(handleMount).toHaveBeenCalled(), {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  return platform;
}

function MountListener({ onMount }: { onMount(): void }): null {
  useEffect(() => onMount(), [onMount]);
  return null;
}

/** Launches the whole app and opens a stack screen or a tab. */
export async function renderScreen<Name extends keyof ParamList>(
  routeName: Name,
  options: RenderOptions & { params?: ParamList[Name] } = {},
): Promise<FakePlatform> {
  const platform = await preparePlatform(options);
  await renderAsync(
    <App platform={platform} apiBaseUrl={platform.server.url} />,
  );
  await waitFor(() => expect(getRouteName()).toBeDefined(), {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  act(() => navigateToRoute(routeName, options.params));
  await waitFor(() => expect(getRouteName()).toBe(routeName));
  return platform;
}
