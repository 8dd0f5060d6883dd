import { openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';

import { createDeviceStorageServices } from '..';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockDatabase(rows: object[] = []) {
  const statement = {
    executeAsync: jest.fn(async () => ({ getAllAsync: async () => rows })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const database = { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };
  jest
    .mocked(openDatabaseAsync)
    .mockReset()
    .mockResolvedValue(database as never);
  return { database, statement };
}

describe('database', () => {
  it('binds the parameters, returns the rows and finalizes the statement', async () => {
    const { statement } = mockDatabase([{ title: 'Air' }]);

    const rows = await createDeviceStorageServices().database.query('SELECT ? AS title', ['Air']);

    expect(rows).toEqual([{ title: 'Air' }]);
    expect(statement.executeAsync).toHaveBeenCalledWith(['Air']);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it("rejects with the statement's error when finalizing fails too", async () => {
    const { statement } = mockDatabase();
    statement.executeAsync.mockRejectedValue(new Error('database or disk is full'));
    statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));

    await expect(createDeviceStorageServices().database.query('SELECT 1')).rejects.toThrow('disk is full');
  });

  it('opens the file once', async () => {
    mockDatabase();
    const { database } = createDeviceStorageServices();

    await database.execute('BEGIN');
    await database.execute('COMMIT');

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['stavelet.db']]);
  });

  it('opens the file again after a failure to open it', async () => {
    const { database: sqliteDatabase } = mockDatabase();
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('unable to open database file'));
    const { database } = createDeviceStorageServices();

    await expect(database.execute('BEGIN')).rejects.toThrow('unable to open');
    await database.execute('BEGIN');

    expect(sqliteDatabase.execAsync).toHaveBeenCalledWith('BEGIN');
  });
});

it.each([
  ['background', 1],
  ['inactive', 1],
  ['active', 0],
] as const)('reports the app state "%s" to a background listener %i times', (state, expectedCallCount) => {
  const listener = jest.fn();
  createDeviceStorageServices().appLifecycle.addBackgroundListener(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

it('runs a timeout unless it is cancelled', () => {
  jest.useFakeTimers();
  const { timers } = createDeviceStorageServices();
  const calls: string[] = [];

  timers.startTimeout(() => calls.push('kept'), 100);
  timers.startTimeout(() => calls.push('cancelled'), 100)();
  jest.advanceTimersByTime(100);

  expect(calls).toEqual(['kept']);
});
