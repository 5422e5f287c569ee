import type { PlatformAdapters } from '@/platform/PlatformAdapters';

import { createAppLifecycle } from './createAppLifecycle';
import { createDatabaseAdapter } from './createDatabaseAdapter';
import { createFileExporter } from './createFileExporter';
import { createNotifications } from './createNotifications';
import { cryptography } from './cryptography';
import { DropTarget } from './DropTarget';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { images } from './images';
import { links } from './links';
import { nativeZip } from './nativeZip';
import { pickers } from './pickers';

export function createDeviceAdapters(): PlatformAdapters {
  return {
    appLifecycle: createAppLifecycle(),
    createDatabaseAdapter,
    cryptography,
    DropTarget,
    fileExporter: createFileExporter(),
    fileSystem,
    haptics,
    images,
    links,
    nativeZip,
    notifications: createNotifications(),
    pickers,
  };
}
