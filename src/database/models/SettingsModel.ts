import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class SettingsModel extends Model {
  static override table = 'settings';

  @field('theme') theme!: 'system' | 'light' | 'dark' | 'highContrast';
  @field('accent') accent!: 'blue' | 'violet' | 'teal' | 'orange' | 'pink' | 'graphite';
  @field('animations') animations!: boolean;
  @field('haptics') haptics!: boolean;
  @field('bold_text') boldText!: boolean;
  @field('background_alerts') backgroundAlerts!: boolean;
}
