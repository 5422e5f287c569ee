import { useState } from 'react';

import type { Archive } from '@/archives/Archive';
import type { ExportConsent } from '@/archives/ExportService';
import { formatCount } from '@/common/format';
import { decideExport } from '@/purchases/decideExport';
import { useServices } from '@/services/ServicesContext';
import { TicketIcon } from '@/ui/icons';
import { useConfirm, useConfirmDeletion } from '@/ui/sheet/useConfirm';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';

import { usePaywall } from '../paywall/usePaywall';

export function useArchiveActions() {
  const { archiveService, buildService, entitlementService, exportService } = useServices();
  const { awaitPaywall } = usePaywall();
  const requestConfirmation = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const [savingArchiveId, setSavingArchiveId] = useState<string | null>(null);

  /** Shows the Paywall and the credit question as needed. Resolves to null if the user declines. */
  async function requestConsent(archive: Archive): Promise<ExportConsent | null> {
    const getDecision = () =>
      decideExport(archiveService.getArchive(archive.id), entitlementService.getEntitlement());
    if (getDecision() === 'purchaseRequired') await awaitPaywall('export');

    const decision = getDecision();
    if (decision === 'purchaseRequired') return null;
    if (decision !== 'creditRequired') return { isCreditConfirmed: false };

    const { credits, planStatus } = entitlementService.getEntitlement();
    const planHint =
      planStatus === 'verificationRequired'
        ? ' To export with your plan instead, reconnect first.'
        : '';
    const isCreditConfirmed = await requestConfirmation({
      icon: TicketIcon,
      title: 'Use 1 credit?',
      message: `This unlocks ${archive.name} for good. You will have ${formatCount(credits - 1, 'credit')} left.${planHint}`,
      confirmLabel: 'Use 1 credit',
      cancelLabel: 'Not now',
    });
    return isCreditConfirmed ? { isCreditConfirmed } : null;
  }

  const [exportArchive] = useAction(
    async (archive: Archive, destination: 'shareSheet' | 'directory') => {
      // Nobody is asked to pay for an archive that cannot be exported.
      await archiveService.assertUsable(archive.id);
      const consent = await requestConsent(archive);
      if (!consent) return;
      if (destination === 'shareSheet') {
        await exportService.shareArchive(archive.id, consent);
        return;
      }
      setSavingArchiveId(archive.id);
      const saved = await exportService
        .saveArchive(archive.id, consent)
        .finally(() => setSavingArchiveId(null));
      if (saved) showToast({ message: `Saved ${saved.fileName} to ${saved.directoryName}` });
    },
  );

  const [deleteArchive] = useAction(async (archive: Archive, onConfirmed?: () => void) => {
    const refundNote =
      archive.unlockedBy === 'credit' ? " The credit you used isn't refunded." : '';
    const isConfirmed = await confirmDeletion({
      title: 'Delete this archive?',
      message: `${archive.name} will be removed from this device. Your original files stay.${refundNote}`,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await buildService.cancelAndDeleteArchives([archive.id]);
  });

  return { exportArchive, deleteArchive, savingArchiveId };
}

export type ArchiveActions = ReturnType<typeof useArchiveActions>;
