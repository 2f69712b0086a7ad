const CONTROL_LINE =
  /^\s*- '?(button|link|switch|slider|checkbox|radio|textbox|searchbox|spinbutton|combobox|menuitem)\b(?: "(.*?)")?/gm;

/** What a viewer may be offered, as `role: name`. Any other control counts as an editing control. */
const VIEWER_CONTROLS = [
  // Navigation.
  /^button: (Back|Close|Cancel|Controller online|Zoom in|Zoom out|2 locations in this building)$/,
  /^button: (Utilization|Air), .*, Open (schedules|sensor)$/,
  /^button: (General|Hours of operation|Closed days|Energy mix|Bills|Social data|Controllers) /,
  // The rows of the records from `createPopulatedSite`, which open a detail.
  /^button: (Harbour Office|Harbour Lab|WH-\w+|Lobby spots|Main meter|Board room|Front door) /,
  /^button: (Ground floor|Office lights|Fresh air|Rule “Fresh air”|Stocktaking|Monthly energy) /,
  // Choosing what is shown.
  /^radio: (Map|Table|Devices|Groups|Sensors|Inputs|Day|Week|Month|Year)$/,
  /^radio: (Scorecard|CO₂ Footprint|Environmental Health|Social|Custom)$/,
  /^button: (Previous|Next) (period|year)$/,
  /^button: (Sort by|Ascending\. Switch to descending)/,
  /^button: (Locations?|Period|Standard|Measurement|Metrics|Interval): /,
  /^searchbox: Search/,
  /^(checkbox: Skipped and resets|textbox: From)$/,
  // Samples and exports.
  /^button: (Saved reports|View samples|Export CSV|Partner pack|Export)$/,
  /^button: (Number format|Air quality standard): /,
  /^switch: Include raw readings$/,
];

/** Controls that change only the viewer's own data, by the path of their screen. */
const PERSONAL_CONTROLS = {
  '/alerts': [/^button: Mark all as read$/],
  '/settings': [
    /^button: (Sign out|Save|Language: .*|Region: .*)$/,
    /^switch: A (rule fires|device does not respond|controller goes offline)$/,
    /^textbox: Background timeout$/,
  ],
};

/** Lists the editing controls of the open dialog, or else of the page, as `role: name`. */
export async function listEditingControls(page) {
  const { pathname } = new URL(page.url());
  const allowedPatterns = [...VIEWER_CONTROLS, ...(PERSONAL_CONTROLS[pathname] ?? [])];
  const snapshot = await page.locator('body').or(page.getByRole('dialog')).last().ariaSnapshot();
  const controls = Array.from(
    snapshot.matchAll(CONTROL_LINE),
    ([, role, name]) => `${role}: ${name}`,
  );
  return controls.filter((control) => !allowedPatterns.some((pattern) => pattern.test(control)));
}
