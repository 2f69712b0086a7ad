import type { SocialCategory } from './catalogue';
import type { SocialRecord } from './schemas';

/** `records` belong to one location and year. A category without records has version 0. */
export function getCategoryVersion(records: SocialRecord[], category: SocialCategory): number {
  return records.find((record) => record.category === category)?.version ?? 0;
}
