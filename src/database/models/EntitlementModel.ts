import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class EntitlementModel extends Model {
  static override table = 'entitlements';

  @field('credits') credits!: number;
  @field('plan') plan!: 'none' | 'weekly' | 'lifetime';
  /** Set for the weekly plan only. */
  @field('plan_expires_at_ms') planExpiresAtMs!: number | null;
  /** When the store last confirmed `plan`. */
  @field('last_verified_at_ms') lastVerifiedAtMs!: number;
}
