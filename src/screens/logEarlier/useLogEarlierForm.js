import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  addDays,
  getDayKey,
  getLocalTimeMs,
  getWallClockTime,
} from '../../domain/localCalendar';

export const DAY_CHOICES = ['today', 'yesterday', 'otherDay'];

/** Holds the chosen day and time and calls `onConfirm(atMs)` unless in the future. */
export function useLogEarlierForm(initialDayKey, onConfirm) {
  const { clock } = useServices();
  // Fixed while the sheet is open, so midnight does not move the chosen day.
  const [openedMs] = useState(() => clock.getNowMs());
  const todayKey = getDayKey(openedMs);
  const dayKeysByChoice = { today: todayKey, yesterday: addDays(todayKey, -1) };
  const [values, setValues] = useState(() => {
    const dayKey = initialDayKey ?? todayKey;
    const dayChoice =
      DAY_CHOICES.find(choice => dayKeysByChoice[choice] === dayKey) ??
      'otherDay';
    return { dayChoice, dayKey, time: getWallClockTime(openedMs) };
  });
  const [hasFutureError, setHasFutureError] = useState(false);

  function updateValues(changes) {
    setValues(current => ({ ...current, ...changes }));
    setHasFutureError(false);
  }

  function submitForm() {
    const atMs = getLocalTimeMs(values.dayKey, values.time);
    if (atMs > clock.getNowMs()) {
      setHasFutureError(true);
    } else {
      onConfirm(atMs);
    }
  }

  return {
    ...values,
    todayKey,
    hasFutureError,
    setDayChoice: dayChoice =>
      updateValues({
        dayChoice,
        dayKey: dayKeysByChoice[dayChoice] ?? values.dayKey,
      }),
    setDayKey: dayKey => updateValues({ dayKey }),
    setTime: time => updateValues({ time }),
    submitForm,
  };
}
