import './leafletPins.css';

import { divIcon, DomUtil, marker, type Map, type Marker } from 'leaflet';

import { MIN_TOUCH_SIZE } from '@/lib/theme';

import { getLocality } from '../services/address';
import { isCluster, type Building } from './buildings';

/** Pins closer than this, in pixels, can cover each other's labels. */
const LABEL_CLEARANCE = { x: 140, y: 96 };

export function createPin(building: Building, accessibleName: string): Marker {
  const { latitude, longitude, locations } = building;
  const button = DomUtil.create('button', 'building-pin');
  const count = DomUtil.create('span', 'building-pin-count', button);
  const label = DomUtil.create('span', 'building-pin-label', button);
  button.setAttribute('aria-label', accessibleName);
  if (isCluster(building)) {
    count.textContent = String(locations.length);
    label.textContent = getLocality(locations[0].address) || accessibleName;
  } else {
    label.textContent = locations[0].name;
  }
  return marker([latitude, longitude], {
    icon: divIcon({ html: button, className: '', iconSize: [MIN_TOUCH_SIZE, MIN_TOUCH_SIZE] }),
    // The button receives the keyboard focus instead of Leaflet's wrapper element.
    keyboard: false,
    riseOnHover: true,
  });
}

function getLabelPosition(map: Map, pin: Marker, pins: Marker[]): 'below' | 'above' | 'hidden' {
  const origin = map.project(pin.getLatLng());
  const neighborOffsets = pins
    .filter((otherPin) => otherPin !== pin)
    .map((otherPin) => map.project(otherPin.getLatLng()).subtract(origin))
    .filter(({ x, y }) => Math.abs(x) < LABEL_CLEARANCE.x && Math.abs(y) < LABEL_CLEARANCE.y);
  if (neighborOffsets.every(({ y }) => y < 0)) return 'below';
  return neighborOffsets.every(({ y }) => y > 0) ? 'above' : 'hidden';
}

/** Moves each label to a side of its pin that is free at the current zoom, or hides it. */
export function positionLabels(map: Map, pins: Marker[]): void {
  for (const pin of pins) {
    pin.getElement()?.setAttribute('data-label-position', getLabelPosition(map, pin, pins));
  }
}
