import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

/** A slice of one archive's entries or warnings; see `PagedTable`. */
export class PageModel extends Model {
  @field('archive_id') archiveId!: string;
  @field('page_index') pageIndex!: number;
  @field('items_json') itemsJson!: string;
}

export class ArchiveEntryPageModel extends PageModel {
  static override table = 'archive_entry_pages';
}

export class ArchiveWarningPageModel extends PageModel {
  static override table = 'archive_warning_pages';
}
