import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

const originalMethods = Object.getOwnPropertyDescriptors(SQLiteAdapter.prototype);

afterEach(restoreDatabase);

/** Awaits `onCall` before each call of the SQLite adapter's `method`. Its error fails the call. */
export function interceptDatabase(method, onCall) {
  SQLiteAdapter.prototype[method] = async function (...args) {
    try {
      await onCall();
    } catch (error) {
      const callback = args.at(-1);
      return callback({ error });
    }
    originalMethods[method].value.apply(this, args);
  };
}

/** Fails each call of `method` until `restoreDatabase`. */
export function failDatabaseCalls(method = 'batch') {
  interceptDatabase(method, () => {
    throw new Error('database or disk is full');
  });
}

export function restoreDatabase() {
  Object.defineProperties(SQLiteAdapter.prototype, originalMethods);
}
