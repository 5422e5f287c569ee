import { useSnapshot } from 'valtio';

import type { Archive } from '@/archives/Archive';
import { useServices } from '@/services/ServicesContext';

export function useArchives(): readonly Archive[] {
  return useSnapshot(useServices().archiveService.state).archives;
}

export function useArchive(archiveId: string): Archive | undefined {
  return useArchives().find(({ id }) => id === archiveId);
}
