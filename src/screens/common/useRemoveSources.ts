import { ignoreFailure } from '@/common/ignoreFailure';
import { useServices } from '@/services/ServicesContext';
import type { SourceReference } from '@/staging/StagedItem';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useShowError } from '@/ui/useAction';

/** Returns a function that removes sources from Staging and offers Undo. */
export function useRemoveSources() {
  const { settingsService, stagingService } = useServices();
  const showToast = useShowToast();
  const showError = useShowError();

  return (references: readonly SourceReference[], description: string) => {
    settingsService.playHaptic('selection');
    stagingService.removeSources(references).then(({ undoRemoval, confirmRemoval }) => {
      showToast({
        message: `Removed ${description}`,
        action: { label: 'Undo', onPress: () => void undoRemoval().catch(showError) },
        onHide: () => void ignoreFailure(confirmRemoval()),
      });
    }, showError);
  };
}
