import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';

export function useStaging() {
  return useSnapshot(useServices().stagingService.state);
}
