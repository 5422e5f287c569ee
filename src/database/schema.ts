import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';

const PAGE_COLUMNS: ColumnSchema[] = [
  { name: 'archive_id', type: 'string', isIndexed: true },
  { name: 'page_index', type: 'number' },
  { name: 'items_json', type: 'string' },
];

/** A change here needs a higher `version` and a step in `migrations.ts`. */
export const schema = appSchema({
  version: 1,
  tables: [
    tableSchema({
      name: 'archives',
      columns: [
        { name: 'job_id', type: 'string' },
        { name: 'name', type: 'string' },
        { name: 'file_path', type: 'string' },
        { name: 'size_bytes', type: 'number' },
        { name: 'original_bytes', type: 'number' },
        { name: 'entry_count', type: 'number' },
        { name: 'compression_level', type: 'string' },
        { name: 'comment', type: 'string' },
        { name: 'timestamp_policy', type: 'string' },
        { name: 'is_encrypted', type: 'boolean' },
        { name: 'rule_id', type: 'string', isOptional: true },
        { name: 'status', type: 'string' },
        { name: 'exported_count', type: 'number' },
        { name: 'unlocked_by', type: 'string' },
        { name: 'created_at_ms', type: 'number' },
        { name: 'part_index', type: 'number' },
        { name: 'error', type: 'string', isOptional: true },
      ],
    }),
    tableSchema({ name: 'archive_entry_pages', columns: PAGE_COLUMNS }),
    tableSchema({ name: 'archive_warning_pages', columns: PAGE_COLUMNS }),
    tableSchema({
      name: 'name_presets',
      columns: [
        { name: 'label', type: 'string' },
        { name: 'pattern', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'zip_rules',
      columns: [
        { name: 'name', type: 'string' },
        { name: 'included_extensions', type: 'string' },
        { name: 'excluded_extensions', type: 'string' },
        { name: 'max_file_bytes', type: 'number', isOptional: true },
        { name: 'preset_id', type: 'string', isOptional: true },
        { name: 'split_by_directory', type: 'boolean' },
      ],
    }),
    tableSchema({
      name: 'shortcuts',
      columns: [
        { name: 'label', type: 'string' },
        { name: 'rule_id', type: 'string' },
      ],
    }),
    tableSchema({
      name: 'entitlements',
      columns: [
        { name: 'credits', type: 'number' },
        { name: 'plan', type: 'string' },
        { name: 'plan_expires_at_ms', type: 'number', isOptional: true },
        { name: 'last_verified_at_ms', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'purchase_records',
      columns: [
        { name: 'product_id', type: 'string' },
        { name: 'store_token', type: 'string' },
        { name: 'state', type: 'string' },
        { name: 'created_at_ms', type: 'number' },
      ],
    }),
    tableSchema({
      name: 'settings',
      columns: [
        { name: 'theme', type: 'string' },
        { name: 'accent', type: 'string' },
        { name: 'animations', type: 'boolean' },
        { name: 'haptics', type: 'boolean' },
        { name: 'bold_text', type: 'boolean' },
        { name: 'background_alerts', type: 'boolean' },
      ],
    }),
  ],
});
