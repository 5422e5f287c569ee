import pLimit from 'p-limit';

import { PlatformError } from '@/platform/PlatformError';

import { interceptFileSystem } from '../../../dev/node/interceptFileSystem';

const DATABASE_METHODS = ['batch', 'query', 'getLocal', 'setLocal'];
const STORE_METHODS = ['getProducts', 'purchase', 'getOwnedPurchases', 'finish'];

/**
 * Calls `onCall({ name, error })` before each file-system, native, store and database call. Throwing
 * `error` from it fails the call as that adapter would.
 */
export function interceptAdapters(adapters, onCall) {
  // A real store changes atomically, so `onCall` never sees the fake's file half written.
  const runExclusively = pLimit(1);
  const reportCall = (name, code) => {
    const error = code
      ? new PlatformError(code, 'Injected failure')
      : new Error('Injected failure');
    return runExclusively(() => onCall({ name, error }));
  };

  const interceptMethods = (adapter, codesByMethod) =>
    wrapMethods(adapter, Object.keys(codesByMethod), async (method, args) => {
      await reportCall(method, codesByMethod[method]);
      return adapter[method](...args);
    });

  return {
    ...adapters,
    fileSystem: interceptFileSystem(adapters.fileSystem, ({ method }) =>
      reportCall(method, 'IO_FAILED'),
    ),
    fileExporter: interceptMethods(adapters.fileExporter, {
      openShareSheet: 'SHARE_FAILED',
      saveToDirectory: 'IO_FAILED',
    }),
    images: interceptMethods(adapters.images, { resizePhoto: 'IO_FAILED' }),
    nativeZip: interceptMethods(adapters.nativeZip, { zipFiles: 'NATIVE_ZIP_FAILED' }),
    pickers: interceptMethods(adapters.pickers, { pickDirectory: 'PICKER_FAILED' }),
    purchaseService: wrapMethods(adapters.purchaseService, STORE_METHODS, async (method, args) => {
      await reportCall(method);
      return runExclusively(() => adapters.purchaseService[method](...args));
    }),
    createDatabaseAdapter(options) {
      const adapter = adapters.createDatabaseAdapter(options);
      return wrapMethods(adapter, DATABASE_METHODS, (method, args) => {
        const callback = args.at(-1);
        reportCall(method).then(
          () => adapter[method](...args),
          (error) => callback({ error }),
        );
      });
    },
  };
}

function wrapMethods(target, methods, callMethod) {
  const wrapper = Object.create(target);
  for (const method of methods) wrapper[method] = (...args) => callMethod(method, args);
  return wrapper;
}
