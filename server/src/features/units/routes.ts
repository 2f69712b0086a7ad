import { api } from '@watthall/core/endpoints';
import type { UnitKind } from '@watthall/core/units/schemas';

import { defineRoute, type Route } from '../../lib/routes';
import { listUsages } from '../automation/references';
import { formatDevice, formatInput, formatSensor, formatUnitsByKind } from './format';
import { getUnit } from './queries';
import { addUnit, addUnits, buildNewUnit, changeUnit, removeUnit } from './service';
import { getUnitStatus, listLocationStatuses } from './statusQueries';

const COLLECTIONS = {
  device: { endpoints: api.devices, format: formatDevice },
  sensor: { endpoints: api.sensors, format: formatSensor },
  input: { endpoints: api.inputs, format: formatInput },
};

function defineCollectionRoutes(kind: UnitKind): Route[] {
  const { endpoints, format } = COLLECTIONS[kind];
  return [
    defineRoute(endpoints.get, async ({ params }, { pool, clock }) =>
      format(await getUnitStatus(pool, params.id), clock.now()),
    ),

    defineRoute(endpoints.listUsages, async ({ params }, { pool }) => {
      const unit = await getUnit(pool, params.id);
      return listUsages(pool, unit.locationId, unit.id);
    }),

    defineRoute(endpoints.create, async ({ body, ...scope }, { pool, clock }) =>
      format(await addUnit(pool, scope, buildNewUnit(kind, body)), clock.now()),
    ),

    defineRoute(endpoints.update, async ({ params, body, ...scope }, { pool, clock }) =>
      format(await changeUnit(pool, scope, params.id, body), clock.now()),
    ),

    defineRoute(endpoints.delete, ({ params, ...scope }, { pool }) =>
      removeUnit(pool, scope, params.id),
    ),

    defineRoute(endpoints.list, async ({ location }, { pool, clock }) => {
      const statuses = await listLocationStatuses(pool, location.id, kind);
      return formatUnitsByKind(statuses, clock.now())[`${kind}s`];
    }),
  ];
}

export const unitRoutes = [
  ...defineCollectionRoutes('device'),
  ...defineCollectionRoutes('sensor'),
  ...defineCollectionRoutes('input'),

  defineRoute(api.controllers.addUnits, async ({ body, ...scope }, { pool, clock }) => {
    const statuses = await addUnits(pool, scope, [
      ...body.devices.map((input) => buildNewUnit('device', input)),
      ...body.sensors.map((input) => buildNewUnit('sensor', input)),
      ...body.inputs.map((input) => buildNewUnit('input', input)),
    ]);
    return formatUnitsByKind(statuses, clock.now());
  }),
];
