import {
  generateSteps,
  Simulation,
  summarizeDevice,
} from './support/simulation';
import { setUpSyncServer } from './support/syncServer';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const STEP_COUNT = 300;
const SEEDS = Array.from(
  { length: Number(process.env.SIMULATION_SEED_COUNT ?? 5) },
  (_, index) => index + 1,
);
const TIMEOUT_MS = 120_000;

const server = setUpSyncServer();

/** The last of the returned states is that of a new phone, which only restores. */
async function runSimulation(seed: number, clockSkewsMs: number[]) {
  const account = await server.createAccount();
  const devices = await Promise.all(
    clockSkewsMs.map(() => server.openDevice(account)),
  );
  const simulation = new Simulation(devices, clockSkewsMs);
  await simulation.run(generateSteps(seed, STEP_COUNT, devices.length));
  const newPhone = await server.openDevice(account);
  await newPhone.sync();
  return {
    expectedState: simulation.model.getExpectedState(),
    states: await Promise.all([...devices, newPhone].map(summarizeDevice)),
    unsyncedCounts: devices.map(device => device.status.unsyncedCounts),
  };
}

it.each(SEEDS)(
  'ends with every device equal to the reference model (seed %i)',
  async seed => {
    const { expectedState, states, unsyncedCounts } = await runSimulation(
      seed,
      [0, -HOUR_MS, 2000],
    );

    expect(Object.keys(expectedState).length).toBeGreaterThan(10);
    expect(states).toEqual(states.map(() => expectedState));
    expect(unsyncedCounts).toEqual([{}, {}, {}]);
  },
  TIMEOUT_MS,
);

// The server stamps a write from the far future on arrival, so the model cannot tell which edit wins.
it.each(SEEDS)(
  "converges on the model's records when one clock is decades ahead (seed %i)",
  async seed => {
    const { expectedState, states } = await runSimulation(-seed, [
      0,
      -HOUR_MS,
      50 * YEAR_MS,
    ]);

    expect(states).toEqual(states.map(() => states[0]));
    expect(Object.keys(states[0]!).sort()).toEqual(
      Object.keys(expectedState).sort(),
    );
  },
  TIMEOUT_MS,
);
