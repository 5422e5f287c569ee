import { UnlinkIcon } from '@/ui/icons';

import { MessageScreen, OPEN_STAGING_ACTION } from '../common/MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon={UnlinkIcon}
      tone="neutral"
      title="This link doesn't work"
      message="It may be incomplete. Copy the link again from Shortcuts in Settings."
      action={OPEN_STAGING_ACTION}
    />
  );
}
