import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { deleteEnergyMix, listEnergyMixes, upsertEnergyMix } from './queries';

export const energyMixRoutes = [
  defineRoute(api.energyMix.list, ({ params }, { pool }) => listEnergyMixes(pool, [params.id])),

  defineRoute(api.energyMix.save, ({ params, body }, { pool }) =>
    upsertEnergyMix(pool, params.id, body),
  ),

  defineRoute(api.energyMix.delete, ({ params, query }, { pool }) =>
    deleteEnergyMix(pool, params.id, query.validFrom),
  ),
];
