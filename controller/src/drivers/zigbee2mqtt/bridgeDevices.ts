import { z } from 'zod';

/** Bits of an expose's `access`. */
export const ACCESS = { published: 1, set: 2, get: 4 } as const;
const FULL_ACCESS = ACCESS.published | ACCESS.set | ACCESS.get;

const featureSchema = z.object({
  type: z.string().optional(),
  name: z.string().optional(),
  property: z.string().optional(),
  endpoint: z.string().optional(),
  access: z.number().default(FULL_ACCESS),
  unit: z.string().optional(),
  value_on: z.unknown().optional(),
  value_off: z.unknown().optional(),
  value_max: z.number().optional(),
});

const exposeSchema = featureSchema.extend({ features: z.array(featureSchema).optional() });

const deviceSchema = z.object({
  friendly_name: z.string(),
  disabled: z.boolean().nullish(),
  power_source: z.string().nullish(),
  software_build_id: z.string().nullish(),
  definition: z
    .object({
      vendor: z.string().optional(),
      model: z.string().optional(),
      exposes: z.array(exposeSchema.nullable().catch(null)).optional(),
    })
    .nullish(),
});

/** One property of a device's state. */
export interface Feature extends z.infer<typeof featureSchema> {
  name: string;
  property: string;
  /** The type of the expose that contains it, such as `light` or `switch`. */
  parentType?: string;
}

export interface BridgeDevice {
  name: string;
  model: string | null;
  firmware: string | null;
  batteryPowered: boolean;
  features: Feature[];
}

function flattenExpose(expose: z.infer<typeof exposeSchema> | null): Feature[] {
  if (!expose) return [];
  const parentType = expose.features && expose.type;
  return (expose.features ?? [expose]).flatMap((feature) => {
    const { property, name = property, endpoint = expose.endpoint } = feature;
    return property && name ? [{ ...feature, name, property, endpoint, parentType }] : [];
  });
}

/** Parses `bridge/devices`, without disabled or malformed entries. */
export function parseBridgeDevices(entries: unknown[]): BridgeDevice[] {
  return entries.flatMap((entry) => {
    const device = deviceSchema.safeParse(entry).data;
    if (!device || device.disabled) return [];
    const { vendor, model, exposes = [] } = device.definition ?? {};
    return {
      name: device.friendly_name,
      model: [vendor, model].filter(Boolean).join(' ') || null,
      firmware: device.software_build_id ?? null,
      batteryPowered: device.power_source === 'Battery',
      features: exposes.flatMap(flattenExpose),
    };
  });
}

export const INPUT_NAMES = ['occupancy', 'presence', 'contact', 'water_leak'];
/** Without `voc` and `voltage`, whose unit only `exposes` can tell. */
const MEASUREMENT_NAMES = ['energy', 'current', 'co2', 'temperature', 'humidity', 'pm25'];

const STANDARD_FEATURES: (Partial<Feature> & { name: string })[] = [
  { name: 'state', parentType: 'light', access: FULL_ACCESS },
  { name: 'brightness', parentType: 'light', access: FULL_ACCESS },
  { name: 'power', access: ACCESS.published | ACCESS.get },
  ...[...MEASUREMENT_NAMES, ...INPUT_NAMES].map((name) => ({ name })),
];

/** Returns the usual properties, for whatever `bridge/devices` does not describe. */
export function getStandardFeatures(endpoint: string | undefined): Feature[] {
  return STANDARD_FEATURES.map((feature) => ({
    access: ACCESS.published,
    property: endpoint ? `${feature.name}_${endpoint}` : feature.name,
    endpoint,
    ...feature,
  }));
}
