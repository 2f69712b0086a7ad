import type { DeviceType } from '@watthall/core/devices/types';
import type { LocationInput } from '@watthall/core/locations/schemas';

export interface DemoHardware {
  controller: { serial: string; name: string };
  mainMeter: { name: string; peakKw: number };
  devices: Record<string, Exclude<DeviceType, 'meter'>>;
  /** Devices on a metering plug, each of which also gets a sub-meter. */
  meteredDevices: string[];
  sensors: string[];
  inputs: string[];
}

export interface DemoSite {
  location: LocationInput;
  gridKgCO2PerKWh: number;
  employeeCount: number;
  /** A site without hardware has only utility bills. */
  hardware?: DemoHardware;
}

const HARBOUR_BUILDING = {
  address: 'Am Sandtorkai 1, Hamburg',
  lat: 53.5436,
  lng: 9.9886,
  timeZone: 'Europe/Berlin',
};

export const OFFICE_SITE = {
  location: { ...HARBOUR_BUILDING, name: 'Harbour Office', floorAreaM2: 2400 },
  gridKgCO2PerKWh: 0.36,
  employeeCount: 140,
  hardware: {
    controller: { serial: 'WH-1001', name: 'Ground floor controller' },
    mainMeter: { name: 'Main incomer', peakKw: 33 },
    devices: {
      'Open plan east': 'dimmableLight',
      'Open plan west': 'dimmableLight',
      'Open plan north': 'dimmableLight',
      'Open plan south': 'dimmableLight',
      'Lobby spots': 'dimmableLight',
      Stairs: 'light',
      'Car park': 'light',
      'Board room fan': 'motor',
      'Garage extractor': 'motor',
      'Water heater': 'relay',
    },
    meteredDevices: ['Water heater'],
    sensors: ['Board room', 'Open plan', 'Kitchen'],
    inputs: ['Stair motion'],
  },
} satisfies DemoSite;

export const LAB_SITE = {
  location: { ...HARBOUR_BUILDING, name: 'Harbour Lab', floorAreaM2: 1100 },
  gridKgCO2PerKWh: 0.36,
  employeeCount: 46,
  hardware: {
    controller: { serial: 'WH-1002', name: 'Lab controller' },
    mainMeter: { name: 'Lab incomer', peakKw: 22 },
    devices: { 'Bench lights': 'dimmableLight', 'Fume extractor': 'motor' },
    meteredDevices: [],
    sensors: ['Wet lab'],
    inputs: [],
  },
} satisfies DemoSite;

export const DEPOT_SITE = {
  location: {
    name: 'North Depot',
    address: 'Importgatan 12, Gothenburg',
    lat: 57.7587,
    lng: 11.9946,
    timeZone: 'Europe/Stockholm',
  },
  gridKgCO2PerKWh: 0.04,
  employeeCount: 22,
  hardware: {
    controller: { serial: 'WH-1003', name: 'Depot controller' },
    mainMeter: { name: 'Depot incomer', peakKw: 7 },
    devices: { 'Hall lights': 'light', 'Gate heater': 'relay' },
    meteredDevices: [],
    sensors: ['Dispatch'],
    inputs: [],
  },
} satisfies DemoSite;

const STUDIO_SITE: DemoSite = {
  location: {
    name: 'Pune Studio',
    address: 'Baner Road 40, Pune',
    lat: 18.559,
    lng: 73.7868,
    timeZone: 'Asia/Kolkata',
    floorAreaM2: 520,
  },
  gridKgCO2PerKWh: 0.72,
  employeeCount: 35,
};

export const DEMO_SITES: DemoSite[] = [OFFICE_SITE, LAB_SITE, DEPOT_SITE, STUDIO_SITE];

const DEFAULT_PEAK_KW = 5;

export function getPeakKw(meterName: string): number {
  const site = DEMO_SITES.find(({ hardware }) => hardware?.mainMeter.name === meterName);
  return site?.hardware?.mainMeter.peakKw ?? DEFAULT_PEAK_KW;
}
