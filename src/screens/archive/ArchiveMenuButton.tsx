import type { Archive } from '@/archives/Archive';
import { useServices } from '@/services/ServicesContext';
import { FileName } from '@/ui/FileName';
import { IconButton } from '@/ui/IconButton';
import { BanIcon, EllipsisIcon, FolderDownIcon, ShareIcon, TrashIcon } from '@/ui/icons';
import { Row } from '@/ui/rows/Row';
import { SheetRows } from '@/ui/sheet/sheetContent';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useAction } from '@/ui/useAction';

import type { ArchiveActions } from './useArchiveActions';

type MenuCommand = 'shareSheet' | 'directory' | 'cancel' | 'delete';

export function ArchiveMenuButton({
  archive,
  actions,
}: {
  archive: Archive;
  actions: ArchiveActions;
}) {
  const { buildService } = useServices();
  const openSheet = useOpenSheet();

  const [openMenu] = useAction(async () => {
    const command = await openSheet<MenuCommand>((select) => (
      <>
        <FileName name={archive.name} variant="headline" />
        <SheetRows>
          {archive.status === 'ready' && (
            <>
              <Row icon={ShareIcon} label="Export / Share" onPress={() => select('shareSheet')} />
              <Row
                icon={FolderDownIcon}
                label="Save to folder"
                onPress={() => select('directory')}
              />
            </>
          )}
          {archive.status === 'building' ? (
            <Row
              icon={BanIcon}
              label="Cancel build"
              isDestructive
              onPress={() => select('cancel')}
            />
          ) : (
            <Row
              icon={TrashIcon}
              label="Delete archive"
              isDestructive
              onPress={() => select('delete')}
            />
          )}
        </SheetRows>
      </>
    ));
    if (command === 'cancel') await buildService.cancelBuild(archive.id);
    else if (command === 'delete') actions.deleteArchive(archive);
    else if (command) actions.exportArchive(archive, command);
  });

  return (
    <IconButton icon={EllipsisIcon} label={`More actions for ${archive.name}`} onPress={openMenu} />
  );
}
