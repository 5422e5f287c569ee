import { formatCount } from '@/common/format';
import { getItemReference } from '@/staging/StagedItem';
import { Button } from '@/ui/Button';
import { PlusIcon } from '@/ui/icons';
import { showTab } from '@/ui/navigation';

import { useRemoveSources } from '../common/useRemoveSources';
import { useStaging } from '../common/useStaging';

export function StartNewZipButton() {
  const { items } = useStaging();
  const removeSources = useRemoveSources();

  function startNewZip() {
    if (items.length > 0)
      removeSources(items.map(getItemReference), formatCount(items.length, 'staged item'));
    showTab('/');
  }

  return (
    <Button
      label="Start a new ZIP"
      icon={PlusIcon}
      variant="plain"
      isCompact
      onPress={startNewZip}
    />
  );
}
