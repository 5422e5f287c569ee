import '@expo/metro-runtime';

import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

import { registerApp } from '@/registerApp';

import { FakePurchaseService } from '../billing/FakePurchaseService';
import { browserFileSystem as fileSystem } from './browserFileSystem';
import { browserImages } from './browserImages';
import { browserNativeZip } from './browserNativeZip';
import { BrowserDropTarget, browserFileExporter, browserPickers } from './fileTransfer';
import { installControls } from './installControls';
import {
  browserAppLifecycle,
  browserCryptography as cryptography,
  browserLinks,
  browserNotifications,
} from './systemAdapters';

const purchaseService = new FakePurchaseService({ fileSystem, cryptography });

installControls(purchaseService);
registerApp({
  appLifecycle: browserAppLifecycle,
  createDatabaseAdapter: (options) =>
    new LokiJSAdapter({
      ...options,
      dbName: 'zip-file-compression',
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosaveInterval: 50 },
    }),
  cryptography,
  DropTarget: BrowserDropTarget,
  fileExporter: browserFileExporter,
  fileSystem,
  haptics: { playEffect: () => undefined },
  images: browserImages,
  links: browserLinks,
  nativeZip: browserNativeZip,
  notifications: browserNotifications,
  pickers: browserPickers,
  purchaseService,
});
