import { parseUngroupedDecimal } from '@/lib/format/numbers';
import type { Language } from '@watthall/core/accounts/schemas';

export interface Coordinates {
  lat: number;
  lng: number;
}
export type Axis = keyof Coordinates;

/** "O" depends on the language: it is east in German, but west in French and Spanish. */
const HEMISPHERE_SIGNS: Record<Language, Record<Axis, Partial<Record<string, number>>>> = {
  en: { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1 } },
  de: { lat: { N: 1, S: -1 }, lng: { E: 1, O: 1, W: -1 } },
};

/** Whole degrees, then minutes and optional seconds. Phone keyboards type curly quotes. */
const SEXAGESIMAL_PATTERN = /^([+−-]?)(\d+)\s*°\s*([\d.,]+)(?:[′'‘’]\s*([\d.,]*)[″"“”′'‘’]{0,2})?$/;

/** Five decimals are about one meter, and match the precision of `buildingKey`. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

function parseAngle(text: string): number {
  const match = SEXAGESIMAL_PATTERN.exec(text);
  if (!match) return parseUngroupedDecimal(text.replace(/°$/, '')) ?? NaN;
  const [, signText, ...partTexts] = match;
  const [degrees = 0, minutes = 0, seconds = 0] = partTexts.map(
    (partText = '') => parseUngroupedDecimal(partText) ?? 0,
  );
  if (minutes >= 60 || seconds >= 60) return NaN;
  const sign = signText === '' || signText === '+' ? 1 : -1;
  return sign * roundCoordinate(degrees + minutes / 60 + seconds / 3600);
}

/**
 * Reads "48,137", "48.137° N" and "48° 8′ 14″ N" as degrees. Returns `null` for blank `text`, and
 * `NaN` for invalid `text` or a hemisphere that does not belong to `axis`.
 */
export function parseCoordinate(text: string, axis: Axis, language: Language): number | null {
  const normalizedText = text.trim().toUpperCase();
  if (normalizedText === '') return null;
  const hemisphere = /^[A-Z]|[A-Z]$/.exec(normalizedText)?.[0];
  if (!hemisphere) return parseAngle(normalizedText);
  const angle = parseAngle(normalizedText.replace(hemisphere, '').trim());
  const sign = HEMISPHERE_SIGNS[language][axis][hemisphere];
  return sign && angle >= 0 ? sign * angle : NaN;
}

/** Reads "48.137, 11.575", as map apps copy it. Returns `null` unless `text` is such a pair. */
export function parseCoordinatePair(text: string, language: Language): Coordinates | null {
  // Requiring this mark in both halves keeps "48,137" and "48° 8,5" from being split.
  const requiredMark = text.includes('°') ? /°/ : /\d[.,]\d/;
  for (const { 0: separator, index } of text.matchAll(/[,;\s]+/g)) {
    const latText = text.slice(0, index);
    const lngText = text.slice(index + separator.length);
    if (!requiredMark.test(latText) || !requiredMark.test(lngText)) continue;
    const lat = parseCoordinate(latText, 'lat', language) ?? NaN;
    const lng = parseCoordinate(lngText, 'lng', language) ?? NaN;
    if (!Number.isNaN(lat) && !Number.isNaN(lng)) return { lat, lng };
  }
  return null;
}
