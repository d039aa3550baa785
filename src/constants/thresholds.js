/** Allowed values of `thresholdHours`; null disables the overdue check. */
export const THRESHOLD_HOURS_OPTIONS = [null, 12, 24, 72, 168];
