import { proxy } from 'valtio/vanilla';

import type { Fields } from '@/database/Change';
import type { SettingsModel } from '@/database/models/SettingsModel';
import type { AppDatabase } from '@/database/openDatabase';
import type { HapticEffect, Haptics } from '@/platform/Haptics';
import type { Notifications } from '@/platform/Notifications';
import type { EntitlementService } from '@/purchases/EntitlementService';

export type Settings = Fields<SettingsModel>;

interface Dependencies {
  database: AppDatabase;
  entitlementService: EntitlementService;
  haptics: Haptics;
  notifications: Notifications;
}

export class SettingsService {
  readonly state: Settings;

  constructor(private readonly dependencies: Dependencies) {
    const { settings } = dependencies.database;
    this.state = proxy({ ...settings.getFields() });
    settings.observeFields((fields) => Object.assign(this.state, fields));
  }

  updateSettings(fields: Partial<Omit<Settings, 'backgroundAlerts'>>): Promise<void> {
    return this.saveFields(fields);
  }

  /** Turning alerts on needs a plan. It prompts for the permission, and is saved on any answer. */
  async setBackgroundAlerts(isEnabled: boolean): Promise<void> {
    if (isEnabled) {
      this.dependencies.entitlementService.assertActivePlan();
      await this.dependencies.notifications.requestPermission();
    }
    await this.saveFields({ backgroundAlerts: isEnabled });
  }

  /** Plays `effect` unless the user turned haptics off. */
  playHaptic(effect: HapticEffect): void {
    if (this.state.haptics) this.dependencies.haptics.playEffect(effect);
  }

  private saveFields(fields: Partial<Settings>): Promise<void> {
    const { database } = this.dependencies;
    return database.commitChanges(() => [database.settings.prepareUpdate(fields)]);
  }
}
