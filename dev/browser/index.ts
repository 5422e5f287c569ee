import '@expo/metro-runtime';

import { registerApp } from '@/registerApp';

import { FakePurchaseService } from '../billing/FakePurchaseService';
import { browserFileSystem as fileSystem } from './browserFileSystem';
import { browserImages } from './browserImages';
import { browserNativeZip } from './browserNativeZip';
import { createDatabaseAdapter } from './createDatabaseAdapter';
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
  createDatabaseAdapter,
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
