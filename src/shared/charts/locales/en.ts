export const chartsEn = {
  closed: 'Closed',
  on: 'On',
  off: 'Off',
  noData: 'No data',
  empty: 'There are no readings for this period.',
  loadFailed: 'Reload the page to see this chart.',
  range: '{{title}}, from {{from}} to {{to}}.',
  seriesSummary: '{{label}}: lowest {{lowest}}, highest {{highest}}, latest {{latest}}.',
  barSummary: '{{barCount}} bars. Lowest: {{lowest}} Highest: {{highest}}',
  gaps_one: '{{count}} gap in the readings.',
  gaps_other: '{{count}} gaps in the readings.',
} as const;
