import { router } from 'expo-router';

import { Banner } from '@/ui/Banner';
import { EyeOffIcon, TriangleAlertIcon } from '@/ui/icons';

import { useWarningGroups, type WarningsQuery } from './useWarningGroups';

export function WarningsBanner(query: WarningsQuery) {
  const { status, value: groups = [] } = useWarningGroups(query);
  const [firstGroup, ...otherGroups] = groups;
  if (!firstGroup && status !== 'failed') return null;
  return (
    <Banner
      tone="warning"
      icon={firstGroup?.reason === 'hidden' ? EyeOffIcon : TriangleAlertIcon}
      title={firstGroup?.summary ?? "The list of skipped files couldn't be loaded"}
      description={otherGroups.map(({ summary }) => summary).join(' · ') || undefined}
      onPress={() => router.navigate({ pathname: '/warnings/[archiveId]', params: query })}
    />
  );
}
