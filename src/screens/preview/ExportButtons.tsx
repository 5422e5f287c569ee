import { View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import { decideExport, type ExportDecision } from '@/purchases/decideExport';
import { Button } from '@/ui/Button';
import { FolderDownIcon, ShareIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { StartNewZipButton } from '../archive/StartNewZipButton';
import type { ArchiveActions } from '../archive/useArchiveActions';
import { useEntitlement } from '../paywall/useEntitlement';
import { useFileCheck } from './useFileCheck';

const CREDIT_PRICE_TEXT = 'Uses 1 credit. Exporting it again is free.';

const PRICE_TEXT: Record<ExportDecision, string> = {
  alreadyUnlocked: 'Unlocked. Export it as often as you like.',
  allowedByPlan: 'Included in your plan.',
  creditRequired: CREDIT_PRICE_TEXT,
  purchaseRequired: CREDIT_PRICE_TEXT,
};

export function ExportButtons({ archive, actions }: { archive: Archive; actions: ArchiveActions }) {
  const decision = decideExport(archive, useEntitlement());
  if (useFileCheck(archive.id).status === 'failed') return null;
  return (
    <>
      <Button
        label="Export / Share"
        icon={ShareIcon}
        onPress={() => actions.exportArchive(archive, 'shareSheet')}
      />

      <Text variant="caption" align="center">
        {PRICE_TEXT[decision]}
      </Text>
      <View
        style={[
          layout.wrappingRow,
          { justifyContent: 'space-evenly', marginTop: -4, marginBottom: -8 },
        ]}
      >
        <Button
          label="Save to folder"
          icon={FolderDownIcon}
          variant="plain"
          isCompact
          isBusy={actions.savingArchiveId === archive.id}
          onPress={() => actions.exportArchive(archive, 'directory')}
        />
        <StartNewZipButton />
      </View>
    </>
  );
}
