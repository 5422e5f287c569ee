import { Model } from '@nozbe/watermelondb';
import { field } from '@nozbe/watermelondb/decorators';

export class PurchaseRecordModel extends Model {
  static override table = 'purchase_records';

  @field('product_id') productId!: 'credit_single' | 'unlimited_weekly' | 'unlimited_lifetime';
  @field('store_token') storeToken!: string;
  @field('state') state!: 'pending' | 'granted' | 'refunded';
  @field('created_at_ms') createdAtMs!: number;
}
