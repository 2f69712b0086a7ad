import type { Position } from 'geojson';
import type { LatLngTuple } from 'leaflet';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const topology: Topology<{
  countries: GeometryCollection;
}> = require('world-atlas/countries-50m.json');

/** Continues a ring past ±180°, where it would otherwise jump across the whole map. */
function unwrapRing(ring: Position[]): LatLngTuple[] {
  let previousLongitude = ring[0]?.[0] ?? 0;
  const points = ring.map(([longitude = 0, latitude = 0]): LatLngTuple => {
    previousLongitude = longitude + 360 * Math.round((previousLongitude - longitude) / 360);
    return [latitude, previousLongitude];
  });
  // A ring that starts beyond the antimeridian is now a full turn away from its neighbors.
  const meanLongitude = points.reduce((sum, [, longitude]) => sum + longitude, 0) / points.length;
  const offset = 360 * Math.round(meanLongitude / 360);
  return points.map(([latitude, longitude]) => [latitude, longitude - offset]);
}

const ANTARCTICA_ID = '010';

/** The rings of every country's polygons. The Mercator projection cannot show Antarctica. */
export function listCountryPolygons(): LatLngTuple[][][] {
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA_ID)
    .flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .map((rings) => rings.map(unwrapRing));
}
