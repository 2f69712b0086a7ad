import { api } from '@watthall/core/endpoints';

import { defineRoute } from '../../lib/routes';
import { deleteEnergyMix, listEnergyMixes } from './queries';
import { saveEnergyMix } from './service';

export const energyMixRoutes = [
  defineRoute(api.energyMix.list, ({ params }, { pool }) => listEnergyMixes(pool, [params.id])),

  defineRoute(api.energyMix.save, ({ params, query, body }, { pool }) =>
    saveEnergyMix(pool, params.id, body, query.version),
  ),

  defineRoute(api.energyMix.delete, ({ params, query }, { pool }) =>
    deleteEnergyMix(pool, params.id, query.validFrom),
  ),
];
