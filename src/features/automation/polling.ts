/** How often a focused Schedules or Rules tab refetches its list. */
export const LIST_POLL_INTERVAL_MS = 3000;
