import type { Location } from '@watthall/core/locations/schemas';

/** The locations that share a `buildingKey`, and so one pin. */
export interface Building {
  key: string;
  latitude: number;
  longitude: number;
  locations: [Location, ...Location[]];
}

export function groupByBuilding(locations: readonly Location[]): Building[] {
  const buildings = new Map<string, Building>();
  for (const location of locations) {
    const { buildingKey: key, lat: latitude, lng: longitude } = location;
    const building = buildings.get(key);
    if (building) building.locations.push(location);
    else buildings.set(key, { key, latitude, longitude, locations: [location] });
  }
  return [...buildings.values()];
}

export function isCluster(building: Building): boolean {
  return building.locations.length > 1;
}
