import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class ShortcutModel extends Model {
  static override table = 'shortcuts';

  @field('label') label!: string;
  /** May name a deleted rule: the link lives outside the app and must still explain itself. */
  @field('rule_id') ruleId!: string;
}
