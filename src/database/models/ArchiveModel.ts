import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class ArchiveModel extends Model {
  static override table = 'archives';

  /** Shared by the archives of one build, and equal to the id of the first. */
  @field('job_id') jobId!: string;
  /** The index among the archives of its build. */
  @field('part_index') partIndex!: number;
  @field('name') name!: string;
  /** Relative to the document directory, which iOS moves on update. Empty unless `ready`. */
  @field('file_path') filePath!: string;
  @field('size_bytes') sizeBytes!: number;
  @field('original_bytes') originalBytes!: number;
  /** Counts file entries, not empty directories. */
  @field('entry_count') entryCount!: number;
  @field('compression_level') compressionLevel!: 'store' | 'fast' | 'normal' | 'best';
  @field('comment') comment!: string;
  @field('timestamp_policy') timestampPolicy!: 'original' | 'now';
  @field('is_encrypted') isEncrypted!: boolean;
  @field('rule_id') ruleId!: string | null;
  @field('status') status!: 'building' | 'ready' | 'failed' | 'cancelled';
  @field('exported_count') exportedCount!: number;
  @field('unlocked_by') unlockedBy!: 'none' | 'credit' | 'unlimited';
  @field('created_at_ms') createdAtMs!: number;
  /** The user's message when `status` is `failed`. */
  @field('error') error!: string | null;
}
