import type { EnergyMix, EnergyMixInput } from '@watthall/core/energyMix/schemas';
import type pg from 'pg';

import { acquireTransactionLock, runInTransaction } from '../../lib/database';
import { assertCurrentVersion } from '../../lib/versions';
import { listEnergyMixes, upsertEnergyMix } from './queries';

export function saveEnergyMix(
  pool: pg.Pool,
  locationId: string,
  input: EnergyMixInput,
  expectedVersion: number | undefined,
): Promise<EnergyMix> {
  return runInTransaction(pool, async (client) => {
    await acquireTransactionLock(client, `energyMix:${locationId}`);
    const mixes = await listEnergyMixes(client, [locationId]);
    const storedMix = mixes.find((mix) => mix.validFrom === input.validFrom);
    assertCurrentVersion({ version: storedMix?.version ?? 0 }, expectedVersion);
    return upsertEnergyMix(client, locationId, input);
  });
}
