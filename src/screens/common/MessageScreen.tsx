import type { ComponentProps } from 'react';

import { showTab } from '@/ui/navigation';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { LoadingView, StateView } from '@/ui/StateView';

export const OPEN_STAGING_ACTION = { label: 'Go to Staging', onPress: () => showTab('/') };

type MessageScreenProps = ComponentProps<typeof StateView> & { headerTitle?: string };

/** A stacked screen that has only an empty, failed or locked state to show. */
export function MessageScreen({ headerTitle, ...stateProps }: MessageScreenProps) {
  return (
    <Screen header={<StackHeader title={headerTitle} />}>
      <StateView {...stateProps} />
    </Screen>
  );
}

export function LoadingScreen({ headerTitle, label }: { headerTitle: string; label: string }) {
  return (
    <Screen header={<StackHeader title={headerTitle} />}>
      <LoadingView label={label} />
    </Screen>
  );
}
