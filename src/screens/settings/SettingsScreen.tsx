import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';
import type { Settings } from '@/settings/SettingsService';
import { RowGroup } from '@/ui/Card';
import { BoldIcon, SparklesIcon, VibrateIcon } from '@/ui/icons';
import { SwitchRow } from '@/ui/rows/SwitchRow';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { TabHeader } from '@/ui/screen/TabHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { useShowError } from '@/ui/useAction';

import { AppearanceCard } from './AppearanceCard';
import { DeleteAllArchivesRow } from './DeleteAllArchivesRow';
import { PremiumToolRows } from './PremiumToolRows';
import { PurchaseStatusCard } from './PurchaseStatusCard';

const COMFORT_SWITCHES = [
  { key: 'animations', label: 'Animations', icon: SparklesIcon },
  { key: 'haptics', label: 'Haptics', icon: VibrateIcon },
  { key: 'boldText', label: 'Bold text', icon: BoldIcon },
] as const;

export function SettingsScreen() {
  const { settingsService } = useServices();
  const settings = useSnapshot(settingsService.state);
  const showError = useShowError();
  const updateSettings = (changes: Partial<Settings>) =>
    void settingsService.updateSettings(changes).catch(showError);

  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <ScrollContent>
        <PurchaseStatusCard />
        <SectionHeader title="Appearance" />
        <AppearanceCard theme={settings.theme} accent={settings.accent} onChange={updateSettings} />
        <SectionHeader title="Comfort" />
        <RowGroup>
          {COMFORT_SWITCHES.map(({ key, ...rowContent }) => (
            <SwitchRow
              key={key}
              {...rowContent}
              isOn={settings[key]}
              onChange={(isOn) => updateSettings({ [key]: isOn })}
            />
          ))}
        </RowGroup>
        <SectionHeader title="Premium tools" />
        <PremiumToolRows />
        <SectionHeader title="Storage" />
        <RowGroup>
          <DeleteAllArchivesRow />
        </RowGroup>
        <Text variant="caption" align="center" style={{ marginTop: 20 }}>
          Your files stay on this device. No account, no tracking.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
