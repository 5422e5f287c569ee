import { Model } from '@nozbe/watermelondb';
import { field, json } from '@nozbe/watermelondb/decorators';

function sanitizeExtensions(value: unknown): string[] {
  return Array.isArray(value) ? value.map(String) : [];
}

export class ZipRuleModel extends Model {
  static override table = 'zip_rules';

  @field('name') name!: string;
  /** Lower case, without the leading dot. An empty list includes every file. */
  @json('included_extensions', sanitizeExtensions) includedExtensions!: readonly string[];
  @json('excluded_extensions', sanitizeExtensions) excludedExtensions!: readonly string[];
  @field('max_file_bytes') maxFileBytes!: number | null;
  @field('preset_id') presetId!: string | null;
  @field('split_by_directory') splitByDirectory!: boolean;
}
