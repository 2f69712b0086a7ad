const CLOSE_DIALOG = ['button', /^Close$/];

/**
 * Every screen of the site from `createPopulatedSite`. `clicks` holds the role and name of each
 * control that leads to the screen from the previous one.
 */
export const SCREENS = [
  { name: 'Location map', clicks: [], loadedText: /^2$/ },
  {
    name: 'Cluster',
    clicks: [['button', '2 locations in this building']],
    loadedText: 'Harbour Lab',
  },
  { name: 'Location table', clicks: [CLOSE_DIALOG, ['radio', 'Table']], loadedText: 'Floor area' },
  { name: 'Overview', clicks: [['row', 'Harbour Office']], loadedText: 'Last 24 hours' },
  {
    name: 'Device',
    clicks: [
      ['tab', 'Devices'],
      ['button', 'Lobby spots'],
    ],
    loadedText: 'Used by',
  },
  { name: 'Meter', clicks: [['button', 'Main meter']], loadedText: 'Consumption' },
  { name: 'Group', clicks: [['radio', 'Groups']], loadedText: 'Group of 1 device' },
  { name: 'Sensor', clicks: [['tab', 'Sensors']], loadedText: 'Indoor air quality' },
  { name: 'Input', clicks: [['radio', 'Inputs']], loadedText: 'Front door' },
  { name: 'Schedule', clicks: [['tab', 'Schedules']], loadedText: 'Shaded hours are closed.' },
  { name: 'Rule', clicks: [['tab', 'Rules']], loadedText: 'Would not have fired' },
  { name: 'Location reports', clicks: [['tab', 'Reports']], loadedText: 'Last 12 months' },
  { name: 'General settings', clicks: [['tab', 'Settings']], loadedText: 'Outdoor CO₂' },
  { name: 'Hours', clicks: [['button', 'Hours of operation']], loadedText: 'Monday' },
  { name: 'Closed days', clicks: [['button', 'Closed days']], loadedText: 'Stocktaking' },
  { name: 'Energy mix', clicks: [['button', 'Energy mix']], loadedText: 'Scope 2' },
  { name: 'Bills', clicks: [['button', 'Bills']], loadedText: 'INV-7' },
  { name: 'Social data', clicks: [['button', 'Social data']], loadedText: 'Diversity' },
  { name: 'Controller', clicks: [['button', 'Controller online']], loadedText: 'Device settings' },
  {
    name: 'Scorecard',
    clicks: [
      ['tab', 'Overview'],
      ['button', 'Back'],
      ['tab', 'Reports'],
    ],
    loadedText: 'Last 12 months',
  },
  {
    name: 'CO2 footprint',
    clicks: [['radio', 'CO₂ Footprint']],
    loadedText: 'How it is worked out',
  },
  {
    name: 'Environmental health',
    clicks: [['radio', 'Environmental Health']],
    loadedText: 'Limits',
  },
  { name: 'Social report', clicks: [['radio', 'Social']], loadedText: 'Employees' },
  { name: 'Custom report', clicks: [['radio', 'Custom']], loadedText: 'Measured energy' },
  { name: 'Samples', clicks: [['button', 'View samples']], loadedText: 'Main meter' },
  {
    name: 'Saved reports',
    clicks: [CLOSE_DIALOG, ['button', 'Saved reports']],
    loadedText: 'Monthly energy',
  },
  {
    name: 'CSV export',
    clicks: [CLOSE_DIALOG, ['button', 'Export CSV']],
    loadedText: 'Number format',
  },
  {
    name: 'Partner pack',
    clicks: [CLOSE_DIALOG, ['button', 'Partner pack']],
    loadedText: 'You can still export.',
  },
  {
    name: 'Alerts',
    clicks: [CLOSE_DIALOG, ['tab', 'Alerts']],
    loadedText: 'Rule “Fresh air” fired',
  },
  { name: 'Team', isAdminOnly: true, clicks: [['tab', 'Team']], loadedText: '@example.com' },
  { name: 'App settings', clicks: [['tab', 'Settings']], loadedText: 'Background timeout' },
];
