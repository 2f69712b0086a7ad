export const DEVICE_TYPES = ['light', 'dimmableLight', 'motor', 'relay', 'meter'] as const;
export type DeviceType = (typeof DEVICE_TYPES)[number];

export function isSwitchable(type: DeviceType): boolean {
  return type !== 'meter';
}

export function supportsLevel(type: DeviceType): boolean {
  return type === 'dimmableLight' || type === 'motor';
}
