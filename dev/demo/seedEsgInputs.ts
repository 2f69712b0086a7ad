import { api } from '@watthall/core/endpoints';
import {
  SOCIAL_FIELD_NAMES,
  SOCIAL_FIELDS,
  type SocialField,
} from '@watthall/core/social/catalogue';
import { endOfMonth, lightFormat, subMonths } from 'date-fns';

import type { ApiClient } from '../server/apiClient';
import type { DemoSite } from './sites';

const BILL_MONTH_COUNT = 14;
const FACTOR_NOTE = 'Demo value';

function createSocialValues(employees: number, year: number): Record<SocialField, number | string> {
  const scale = (share: number) => Math.round(employees * share);
  return {
    employees,
    women: scale(0.44),
    topManagers: scale(0.09),
    womenTopManagers: scale(0.035),
    agedUnder30: scale(0.25),
    aged30To50: employees - scale(0.25) - scale(0.2),
    agedOver50: scale(0.2),
    employeesWithDisabilities: scale(0.05),
    entitledToFamilyLeave: scale(0.96),
    discriminationIncidents: scale(0.005),
    genderPayGapPct: 4 + (employees % 5),
    entrances: 3,
    stepFreeEntrances: 2,
    toilets: scale(0.12),
    accessibleToilets: scale(0.04),
    lastAccessAudit: `${year - 1}-09-15`,
    hoursWorked: scale(1650),
    recordableInjuries: scale(0.012),
    workRelatedDeaths: 0,
    wasteGeneratedTonnes: scale(0.2),
    wasteDivertedTonnes: scale(0.13),
    waterWithdrawnM3: scale(7.5),
    surveyRespondents: scale(0.7),
    satisfiedWithComfort: scale(0.56),
    healthProgrammeAccess: scale(0.85),
    trainingHours: scale(21),
  };
}

async function seedBills(admin: ApiClient, locationId: string): Promise<void> {
  for (let monthsAgo = BILL_MONTH_COUNT; monthsAgo >= 1; monthsAgo -= 1) {
    const month = subMonths(new Date(), monthsAgo);
    // Cooling makes May the peak.
    const kwh = Math.round(3400 + 900 * Math.cos(((month.getMonth() - 4) * Math.PI) / 6));
    await admin.call(api.bills.create, {
      params: { id: locationId },
      body: {
        from: lightFormat(month, 'yyyy-MM-01'),
        to: lightFormat(endOfMonth(month), 'yyyy-MM-dd'),
        kwh,
        reference: `INV-${lightFormat(month, 'yyyyMM')}`,
      },
    });
  }
}

/** Gives a site two dated energy mixes, three years of social data and, without meters, bills. */
export async function seedEsgInputs(
  admin: ApiClient,
  locationId: string,
  site: DemoSite,
): Promise<void> {
  const params = { id: locationId };
  const thisYear = new Date().getFullYear();

  for (const yearsAgo of [1, 0]) {
    const kgCO2PerKWh = Number((site.gridKgCO2PerKWh * (1 + 0.05 * yearsAgo)).toFixed(3));
    await admin.call(api.energyMix.save, {
      params,
      body: {
        validFrom: `${thisYear - yearsAgo}-01-01`,
        sources: [{ kind: 'grid', sharePct: 100, kgCO2PerKWh, note: FACTOR_NOTE }],
      },
    });
  }

  for (const yearsAgo of [2, 1, 0]) {
    const year = thisYear - yearsAgo;
    const values = createSocialValues(site.employeeCount - 3 * yearsAgo, year);
    const records = SOCIAL_FIELD_NAMES.map((indicator) => ({
      indicator,
      category: SOCIAL_FIELDS[indicator].category,
      value: values[indicator],
    }));
    await admin.call(api.social.save, { params, body: { year, records } });
  }

  if (!site.hardware) await seedBills(admin, locationId);
}
