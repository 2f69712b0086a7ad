import type { AirMetric } from '../readings/metrics';

// Stored health durations depend on this file: see docs/reports.md before changing a limit.

export const STANDARDS = [
  'default',
  'WELL',
  'EPA',
  'ASHRAE62_1',
  'ASHRAE55',
  'GBT',
  'TASC',
  'EN16798',
] as const;
export type Standard = (typeof STANDARDS)[number];

/** The time over which a mean is taken: a quarter-hour, a clock hour, or the day's open hours. */
export const LIMIT_WINDOWS = ['quarter', 'hour', 'day'] as const;
export type LimitWindow = (typeof LIMIT_WINDOWS)[number];

/** Whether a bound is the standard's own or Watthall's convention. */
type LimitOrigin = 'standard' | 'convention';

export type LimitNote =
  | 'ashrae55Comfort'
  | 'outdoorAqi'
  | 'ventilationControlValue'
  | 'confirmedFor2002Edition'
  | 'categoriesIIAndIII'
  | 'who2005';

/** Both bounds are included; `min` is null for a pollutant. */
export interface BandRange {
  min: number | null;
  max: number;
  origin: LimitOrigin;
}

interface LimitDefinition {
  window: LimitWindow;
  good: BandRange;
  moderate: BandRange;
  /** The bounds are added to the location's outdoor CO2. */
  isAboveOutdoor?: boolean;
  note?: LimitNote;
}

export interface StandardDefinition {
  /** The published title and edition, which is not translated. */
  title: string;
  /** No source confirms the numbers. */
  isProvisional: boolean;
  limits: Partial<Record<AirMetric, LimitDefinition>>;
}

function defineStandardRange(max: number): BandRange {
  return { min: null, max, origin: 'standard' };
}

function defineConventionRange(max: number): BandRange {
  return { min: null, max, origin: 'convention' };
}

const COMFORT_LIMITS: StandardDefinition['limits'] = {
  temp: {
    window: 'hour',
    good: { min: 20, max: 26, origin: 'convention' },
    moderate: { min: 19, max: 28, origin: 'convention' },
    note: 'ashrae55Comfort',
  },
  rh: {
    window: 'hour',
    good: { min: 30, max: 60, origin: 'convention' },
    moderate: { min: 25, max: 65, origin: 'convention' },
    note: 'ashrae55Comfort',
  },
};

export const STANDARD_DEFINITIONS: Record<Standard, StandardDefinition> = {
  default: {
    title: 'Watthall',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'hour',
        good: defineConventionRange(800),
        moderate: defineConventionRange(1000),
      },
      pm25: {
        window: 'hour',
        good: defineConventionRange(15),
        moderate: defineConventionRange(35),
      },
      tvoc: {
        window: 'hour',
        good: defineConventionRange(500),
        moderate: defineConventionRange(1000),
      },
    },
  },
  WELL: {
    title: 'WELL v2',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'quarter',
        good: defineStandardRange(750),
        moderate: defineStandardRange(900),
      },
      pm25: { window: 'quarter', good: defineStandardRange(12), moderate: defineStandardRange(15) },
      tvoc: {
        window: 'quarter',
        good: defineConventionRange(400),
        moderate: defineStandardRange(500),
      },
    },
  },
  EPA: {
    title: 'US EPA AQI (2024)',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      pm25: {
        window: 'day',
        good: defineStandardRange(9),
        moderate: defineStandardRange(35.4),
        note: 'outdoorAqi',
      },
    },
  },
  ASHRAE62_1: {
    title: 'ASHRAE 62.1-2022',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'hour',
        good: defineStandardRange(600),
        moderate: defineConventionRange(700),
        isAboveOutdoor: true,
        note: 'ventilationControlValue',
      },
    },
  },
  ASHRAE55: { title: 'ASHRAE 55', isProvisional: false, limits: COMFORT_LIMITS },
  GBT: {
    title: 'GB/T 18883-2022',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'hour',
        good: defineConventionRange(800),
        moderate: defineStandardRange(1000),
      },
      pm25: { window: 'day', good: defineConventionRange(40), moderate: defineStandardRange(50) },
      tvoc: {
        window: 'day',
        good: defineConventionRange(480),
        moderate: defineStandardRange(600),
        note: 'confirmedFor2002Edition',
      },
    },
  },
  TASC: {
    title: 'T/ASC 02-2016',
    isProvisional: true,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'day',
        good: defineConventionRange(900),
        moderate: defineConventionRange(1000),
      },
      pm25: {
        window: 'day',
        good: defineConventionRange(37.5),
        moderate: defineConventionRange(50),
      },
      tvoc: {
        window: 'day',
        good: defineConventionRange(480),
        moderate: defineConventionRange(600),
      },
    },
  },
  EN16798: {
    title: 'EN 16798-1:2019',
    isProvisional: false,
    limits: {
      ...COMFORT_LIMITS,
      co2: {
        window: 'hour',
        good: defineStandardRange(800),
        moderate: defineStandardRange(1350),
        isAboveOutdoor: true,
        note: 'categoriesIIAndIII',
      },
      pm25: {
        window: 'day',
        good: defineConventionRange(10),
        moderate: defineConventionRange(25),
        note: 'who2005',
      },
    },
  },
};
