import { router } from 'expo-router';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import type { Shortcut } from '@/rules/RuleService';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { CopyIcon, LinkIcon, LockIcon, PlusIcon, TrashIcon, UnlinkIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { ITEM_ROW_INSET, ItemRow } from '@/ui/rows/ItemRow';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { StackHeader } from '@/ui/screen/StackHeader';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useConfirmDeletion } from '@/ui/sheet/useConfirm';
import { StateView } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';

import { PlanLockCard } from '../paywall/PlanLockCard';
import { usePaywall } from '../paywall/usePaywall';
import { ShortcutSheet } from './ShortcutSheet';

const EXPLANATION =
  'A shortcut is a link that opens Create ZIP with a rule applied. Paste it into the Shortcuts app or any launcher.';

export function ShortcutsScreen() {
  const { rules, shortcuts } = useSnapshot(useServices().ruleService.state);
  const { isLocked, requirePlan } = usePaywall();
  const openSheet = useOpenSheet();
  const [firstRule] = rules;

  const [addShortcut] = useAction(async () => {
    if (!(await requirePlan('shortcuts'))) return;
    if (!firstRule) router.navigate('/rule/new');
    else
      await openSheet((closeSheet) => (
        <ShortcutSheet initialRule={firstRule} onSaved={closeSheet} />
      ));
  });
  const addAction = {
    label: firstRule ? 'New shortcut' : 'Create a rule first',
    icon: isLocked ? LockIcon : PlusIcon,
    onPress: addShortcut,
  };

  const hasShortcuts = shortcuts.length > 0;
  return (
    <Screen
      header={<StackHeader title="Shortcuts" />}
      footer={hasShortcuts && !isLocked && <Button {...addAction} />}
    >
      {hasShortcuts ? (
        <ScrollContent>
          <View style={layout.stack}>
            <PlanLockCard tool="shortcuts" />
            <RowGroup inset={ITEM_ROW_INSET}>
              {shortcuts.map((shortcut) => (
                <ShortcutRow
                  key={shortcut.id}
                  shortcut={shortcut}
                  ruleName={rules.find(({ id }) => id === shortcut.ruleId)?.name}
                  isLocked={isLocked}
                />
              ))}
            </RowGroup>
            <Text variant="caption" style={{ paddingHorizontal: 4 }}>
              {EXPLANATION}
            </Text>
          </View>
        </ScrollContent>
      ) : (
        <StateView
          icon={LinkIcon}
          title="No shortcuts yet"
          message={EXPLANATION}
          action={addAction}
        />
      )}
    </Screen>
  );
}

interface ShortcutRowProps {
  shortcut: Shortcut;
  /** Undefined once the rule has been deleted. */
  ruleName: string | undefined;
  isLocked: boolean;
}

function ShortcutRow({ shortcut: { id, label }, ruleName, isLocked }: ShortcutRowProps) {
  const { ruleService } = useServices();
  const showToast = useShowToast();
  const confirmDeletion = useConfirmDeletion();
  const hasRule = ruleName !== undefined;

  const [copyLink] = useAction(async () => {
    await ruleService.copyShortcutLink(id);
    showToast({ message: 'Link copied' });
  });
  const [deleteShortcut] = useAction(async () => {
    const isConfirmed = await confirmDeletion({
      title: 'Delete this shortcut?',
      message: `The link for “${label}” will stop working.`,
    });
    if (isConfirmed) await ruleService.deleteShortcut(id);
  });

  return (
    <ItemRow
      icon={hasRule ? LinkIcon : UnlinkIcon}
      tone={hasRule ? 'accent' : 'danger'}
      label={label}
      description={hasRule ? `Rule: ${ruleName}` : 'Its rule was deleted'}
    >
      {!isLocked && hasRule && (
        <IconButton icon={CopyIcon} label={`Copy link for ${label}`} onPress={copyLink} />
      )}
      {!isLocked && (
        <IconButton icon={TrashIcon} label={`Delete ${label}`} onPress={deleteShortcut} />
      )}
    </ItemRow>
  );
}
