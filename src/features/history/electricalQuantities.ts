export const PHASES = ['L1', 'L2', 'L3'] as const;
export type Phase = (typeof PHASES)[number];

/** Each of these followed by a phase is a meter metric, such as `voltageL1`. */
export const PHASE_QUANTITIES = ['voltage', 'current', 'kW'] as const;

export const SUPPLY_METRICS = ['powerFactor', 'frequencyHz'] as const;
