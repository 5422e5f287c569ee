import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { registerApp } from '@/registerApp';

import { FakePurchaseService } from '../billing/FakePurchaseService';

const adapters = createDeviceAdapters();

registerApp({ ...adapters, purchaseService: new FakePurchaseService(adapters) });
