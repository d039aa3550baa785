const { openSampleApp } = require('./support/openApp');

async function openKettleCalendar(timezoneId) {
  const app = await openSampleApp({
    timezoneId,
    nowMs: Date.parse('2026-03-09T15:00:00Z'),
  });
  await app.getTagRow('Descale kettle').click();
  await app.pressControl('Calendar');
  return app;
}

async function logEarlier(app, dayLabel, time) {
  await app.pressControl(dayLabel);
  await app.pressControl('Log earlier');
  await app.page.getByLabel('Time', { exact: true }).fill(time);
  await app.pressControl('Log this time');
  await app.waitForSheetToClose();
}

test('a time before a DST change keeps its wall-clock value', async () => {
  const app = await openKettleCalendar('America/New_York');

  await logEarlier(app, 'Mar 7, 2026, 0 taps', '08:00');

  const [newestEntry] = await app.readStoredValue('taps:sample-coffee');
  expect(newestEntry.at).toBe('2026-03-07T13:00:00.000Z');
});

test('a tap at 23:30 in Kolkata is listed on its local day', async () => {
  const app = await openKettleCalendar('Asia/Kolkata');

  await logEarlier(app, 'Mar 7, 2026, 0 taps', '23:30');

  const row = app.page.getByTestId('history-row').filter({ visible: true });
  expect(await row.getAttribute('aria-label')).toBe(
    'Saturday, Mar 7, 2026, 11:30 PM, Added by hand',
  );
});
