import type { IconName } from './Icon';

export type OptionValue = string | number;

/** One choice of `Segments`, `Select` or `MultiSelect`. */
export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}
