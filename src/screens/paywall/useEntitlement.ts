import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';

export function useEntitlement() {
  return useSnapshot(useServices().entitlementService.state);
}
