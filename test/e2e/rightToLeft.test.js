const ar = require('../../src/localization/ar.json');
const { openSampleApp } = require('./support/openApp');

const SCREEN_CENTER_X = 195;

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

describe('9. Right-to-left', () => {
  let app;

  beforeEach(async () => {
    app = await openSampleApp({ nowMs: Date.parse('2027-01-22T12:00:00Z') });
    await app.pressControl('Settings', 'tab');
    await app.pressControl('Language');
    const reload = app.page.waitForEvent('load');
    await app.pressControl('العربية', 'radio');
    await reload;
  });

  test('the tabs are Arabic and mirrored', async () => {
    expect(await getCenterX(app.getControl('الوسوم', 'tab'))).toBeGreaterThan(
      SCREEN_CENTER_X,
    );
    expect(await getCenterX(app.getControl('الإعدادات', 'tab'))).toBeLessThan(
      SCREEN_CENTER_X,
    );
  });

  test('swipe-delete opens on the left', async () => {
    await app.getTagRow('Descale kettle').click();

    await app.dragElement(app.page.getByTestId('history-row').first(), {
      x: 120,
    });
    const deleteButtonX = await getCenterX(app.getControl(ar.common.delete));
    await app.pressControl(ar.common.delete);

    expect(deleteButtonX).toBeLessThan(SCREEN_CENTER_X);
    expect(await app.readStoredValue('taps:sample-coffee')).toHaveLength(2);
  });

  test('the weekday header lines up with its columns', async () => {
    await app.getTagRow('Take medicine').click();

    await app.pressControl(ar.tagDetail.calendar);
    const saturdayHeading = app.page
      .getByTestId('weekday-header')
      .getByText('س');
    const firstSaturday = app.page
      .getByTestId('calendar')
      .getByText('٢', { exact: true });

    expect(await getCenterX(saturdayHeading)).toBeCloseTo(
      await getCenterX(firstSaturday),
      0,
    );
    expect(await getCenterX(saturdayHeading)).toBeGreaterThan(320);
  });
});
