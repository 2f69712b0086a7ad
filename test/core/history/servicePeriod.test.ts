import { getServicePeriod } from '@watthall/core/history/servicePeriod';
import { expect, test } from 'vitest';

const RETIRED_METER = { createdDate: '2025-03-01', retiredDate: '2025-07-01' };

test('a meter that failed is in service until it was retired', () => {
  const dates = { ...RETIRED_METER, firstDataDate: '2025-03-01', lastDataDate: '2025-04-15' };
  expect(getServicePeriod(dates)).toEqual({ from: '2025-03-01', to: '2025-07-01' });
});

test('a meter that was retired without any data was never in service', () => {
  expect(
    getServicePeriod({ ...RETIRED_METER, firstDataDate: null, lastDataDate: null }),
  ).toBeNull();
});
