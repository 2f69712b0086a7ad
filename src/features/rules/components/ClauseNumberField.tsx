import type { ComponentProps } from 'react';

import { NumberField } from '@/shared/components/NumberField';
import { useLayout } from '@/shared/hooks/useLayout';

const BASE_WIDTH = 82;
const UNIT_CHARACTER_WIDTH = 8;

/** A number field inside a `Clause`, sized for four digits and its unit. */
export function ClauseNumberField(props: ComponentProps<typeof NumberField> & { unit: string }) {
  const { fontScale } = useLayout();
  const width = (BASE_WIDTH + props.unit.length * UNIT_CHARACTER_WIDTH) * fontScale;
  return <NumberField {...props} hideLabel textVariant="label" style={{ width }} />;
}
