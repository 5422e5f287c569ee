import { UnlinkIcon } from '@/ui/icons';

import { MessageScreen, OPEN_STAGING_ACTION } from '../common/MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon={UnlinkIcon}
      tone="neutral"
      title="This link doesn't work"
      message="Part of it may be missing or mistyped."
      action={OPEN_STAGING_ACTION}
    />
  );
}
