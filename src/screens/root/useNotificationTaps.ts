import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/services/ServicesContext';

import { getResultHref } from '../archive/getResultHref';

/** Opens the result of the build whose notification the user taps. */
export function useNotificationTaps(): void {
  const { archiveService, notifications } = useServices();
  const pathname = usePathname();

  const showResult = useEffectEvent((jobId: string) => {
    // Progress shows the result itself, and would show it again when the user went back to it.
    if (pathname === `/progress/${jobId}`) return;
    router.navigate(getResultHref(jobId, archiveService.state.archives));
  });

  useEffect(() => notifications.addTapListener((jobId) => showResult(jobId)), [notifications]);
}
