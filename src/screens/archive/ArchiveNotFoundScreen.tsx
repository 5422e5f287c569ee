import { FileXIcon } from '@/ui/icons';
import { showTab } from '@/ui/navigation';

import { MessageScreen } from '../common/MessageScreen';

export function ArchiveNotFoundScreen() {
  return (
    <MessageScreen
      icon={FileXIcon}
      tone="neutral"
      title="Archive not found"
      message="It has been deleted from this device."
      action={{ label: 'Go to Recents', onPress: () => showTab('/recents') }}
    />
  );
}
