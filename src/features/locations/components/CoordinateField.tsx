import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/lib/format/useFormatters';
import type { FieldProps } from '@/lib/forms/useForm';
import { NumberField } from '@/shared/components/NumberField';

import {
  parseCoordinate,
  parseCoordinatePair,
  type Axis,
  type Coordinates,
} from '../services/coordinates';

const FIELD_NAMES = { lat: 'latitude', lng: 'longitude' } as const;

interface CoordinateFieldProps extends FieldProps<number | null> {
  axis: Axis;
  disabled?: boolean;
  /** Called after `onChange` when the text holds both coordinates. */
  onPairChange: (coordinates: Coordinates) => void;
}

export function CoordinateField({ axis, onPairChange, ...fieldProps }: CoordinateFieldProps) {
  const { t } = useTranslation('locations');
  const { language } = useFormatters();

  function parseText(text: string) {
    return parseCoordinatePair(text, language)?.[axis] ?? parseCoordinate(text, axis, language);
  }

  function handleTextChange(text: string) {
    const coordinates = parseCoordinatePair(text, language);
    if (coordinates) onPairChange(coordinates);
  }

  return (
    <NumberField
      {...fieldProps}
      signed
      label={t(`fields.${FIELD_NAMES[axis]}`)}
      hint={t(`fields.${FIELD_NAMES[axis]}Hint`)}
      parseText={parseText}
      onTextChange={handleTextChange}
    />
  );
}
