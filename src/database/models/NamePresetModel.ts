import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

/** A user's own preset. Built-in presets are constants and have no record. */
export class NamePresetModel extends Model {
  static override table = 'name_presets';

  @field('label') label!: string;
  @field('pattern') pattern!: string;
}
