import type { Location } from '@watthall/core/locations/schemas';
import type { ReportKind } from '@watthall/core/reports/schemas';

import type { ReportByKind } from '../services/reports.service';
import type { ReportSettings } from '../services/reportSettings';

export interface ReportViewProps<Kind extends ReportKind> {
  report: ReportByKind[Kind];
  settings: ReportSettings;
  /** The locations that `settings` selects. */
  locations: Location[];
}
