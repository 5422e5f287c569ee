import { NativeModules } from 'react-native';

// The library's own JavaScript runs in these tests. It reads the native module when imported.
const nativeModule = { initialize: jest.fn(), initializeJSI: jest.fn() };
NativeModules.WMDatabaseBridge = nativeModule;
const { appSchema } = require('@nozbe/watermelondb');
const { schemaMigrations } = require('@nozbe/watermelondb/Schema/migrations');
const { default: logger } = require('@nozbe/watermelondb/utils/common/logger');

const { createDatabaseAdapter } = require('@/device/createDatabaseAdapter');

logger.silence();

async function openDatabase() {
  const onSetUpError = jest.fn();
  const adapter = createDatabaseAdapter({
    schema: appSchema({ version: 1, tables: [] }),
    migrations: schemaMigrations({ migrations: [] }),
    onSetUpError,
  });
  await Promise.allSettled([adapter.initializingPromise]);
  return { onSetUpError };
}

beforeEach(() => {
  nativeModule.initialize.mockResolvedValue({ code: 'ok' });
});

it('opens the database by its name', async () => {
  await openDatabase();

  expect(nativeModule.initialize.mock.lastCall).toContain('zip-file-compression');
});

it('does not use JSI', async () => {
  await openDatabase();

  expect(nativeModule.initializeJSI).not.toHaveBeenCalled();
});

it('reports a failure to open through onSetUpError', async () => {
  const error = new Error('file is not a database');
  nativeModule.initialize.mockRejectedValue(error);

  const { onSetUpError } = await openDatabase();

  expect(onSetUpError).toHaveBeenCalledWith(error);
});
