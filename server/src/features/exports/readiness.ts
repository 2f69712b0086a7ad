import { findReadinessIssues } from '@watthall/core/exports/readiness';
import type { ReadinessIssue } from '@watthall/core/exports/schemas';
import { listYears } from '@watthall/core/reports/periods';
import type { ReportQuery } from '@watthall/core/reports/schemas';

import { loadEnergyAndMixes } from '../reports/energyQueries';
import type { ReportScope } from '../reports/scope';
import { loadHealthReport } from '../reports/service';
import { listSources } from '../reports/sources';
import { listSocialRecords } from '../social/queries';

export async function loadReadinessIssues(
  scope: ReportScope,
  query: ReportQuery,
): Promise<ReadinessIssue[]> {
  const energy = await loadEnergyAndMixes(scope, query);
  const overallRows = (await loadHealthReport(scope, query)).rows.filter(
    (row) => row.metric === 'overall',
  );
  const sensors = (await listSources(scope)).filter((source) => source.kind === 'sensor');
  const socialRecords = await listSocialRecords(
    scope.database,
    scope.locations.map(({ id }) => id),
    listYears(query),
  );
  return energy.flatMap((entry, index) => {
    const hasSensors = sensors.some((sensor) => sensor.location === entry.location);
    return findReadinessIssues({
      ...entry,
      air: hasSensors ? overallRows[index] : undefined,
      hasSocialData: socialRecords.some((record) => record.locationId === entry.location.id),
    });
  });
}
