import { sumBy } from 'remeda';

import { formatBytes, formatCount } from '@/common/format';
import { useServices } from '@/services/ServicesContext';
import { TrashIcon } from '@/ui/icons';
import { Row } from '@/ui/rows/Row';
import { useConfirmDeletion } from '@/ui/sheet/useConfirm';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';

import { useArchives } from '../archive/useArchives';

export function DeleteAllArchivesRow() {
  const { archiveService, buildService } = useServices();
  const archives = useArchives();
  const confirmDeletion = useConfirmDeletion();
  const showToast = useShowToast();
  const countText = formatCount(archives.length, 'archive');

  const [deleteArchives] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: 'Delete all archives?',
      message: `This removes ${countText} and cancels any build. Your original files stay. Used credits aren't refunded.`,
    });
    if (!isConfirmed) return;
    await buildService.cancelAndDeleteArchives(archiveService.state.archives.map(({ id }) => id));
    showToast({ message: 'All archives deleted' });
  });

  return (
    <Row
      icon={TrashIcon}
      label="Delete all archives"
      description={`${countText} · ${formatBytes(sumBy(archives, ({ sizeBytes }) => sizeBytes))}`}
      isDestructive={archives.length > 0}
      disabled={archives.length === 0}
      onPress={deleteArchives}
    />
  );
}
