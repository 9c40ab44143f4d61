import { open } from '@op-engineering/op-sqlite';
import { sqlDriver } from './sqlDriver';

const mockConnection = {
  execute: jest.fn(async (_sql: string) => ({ rows: [{ count: 1 }] })),
  close: jest.fn(),
  delete: jest.fn(),
};

jest.mock('react-native-fs', () =>
  require('../../../test/support/nativeFileSystemMock'),
);
jest.mock('@op-engineering/op-sqlite', () => ({
  open: jest.fn(() => mockConnection),
}));

beforeEach(() => jest.clearAllMocks());

it('opens a database outside the shareable directories', async () => {
  await sqlDriver.openDatabase('account.db');

  expect(open).toHaveBeenCalledWith({
    name: 'account.db',
    location: '/app/Documents/databases',
  });
});

it('binds parameters and returns the rows', async () => {
  const database = await sqlDriver.openDatabase('account.db');

  expect(await database.execute('SELECT ? AS count', [1])).toEqual([
    { count: 1 },
  ]);
  expect(mockConnection.execute).toHaveBeenLastCalledWith(
    'SELECT ? AS count',
    [1],
  );
});

it('deletes a database through a connection', async () => {
  await sqlDriver.deleteDatabase('account.db');

  expect(mockConnection.delete).toHaveBeenCalledWith();
});
