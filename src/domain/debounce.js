const DEBOUNCE_WINDOW_MS = 10_000;

export function isWithinDebounceWindow(firstMs, secondMs) {
  return Math.abs(firstMs - secondMs) < DEBOUNCE_WINDOW_MS;
}

/**
 * Tells whether a tap at `atMs` repeats `tapEntry`. The window extends in both
 * directions because a tap can be backdated. An entry later than `nowMs` (the
 * device clock moved back) never blocks a tap.
 */
export function isRepeatOfEntry(tapEntry, atMs, nowMs) {
  const entryMs = Date.parse(tapEntry.at);
  return entryMs <= nowMs && isWithinDebounceWindow(entryMs, atMs);
}
