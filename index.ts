import { createDeviceAdapters } from '@/device/createDeviceAdapters';
import { unavailablePurchaseService } from '@/purchases/unavailablePurchaseService';
import { registerApp } from '@/registerApp';

registerApp({ ...createDeviceAdapters(), purchaseService: unavailablePurchaseService });
