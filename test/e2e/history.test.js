const { openSampleApp } = require('./support/openApp');

const SWIPE_LEFT = { x: -120 };

let app;

function getRow(index) {
  return app.page.getByTestId('history-row').nth(index);
}

/** Scrolls through the virtualized list and counts its distinct rows. */
function countLoadedRows() {
  return getRow(0).evaluate(async firstRow => {
    let list = firstRow;
    while (getComputedStyle(list).overflowY !== 'auto') {
      list = list.parentElement;
    }
    const labels = new Set();
    for (let offset = 0; offset < list.scrollHeight; offset += 300) {
      list.scrollTop = offset;
      await new Promise(resolve => setTimeout(resolve, 250));
      list
        .querySelectorAll('[data-testid=history-row]')
        .forEach(row => labels.add(row.ariaLabel));
    }
    return labels.size;
  });
}

function countOpenRows() {
  return app.page
    .getByTestId('history-row')
    .evaluateAll(
      rows => rows.filter(row => row.getBoundingClientRect().x < 0).length,
    );
}

beforeEach(async () => {
  app = await openSampleApp();
});

test('7. Paging: 45 entries load as 20, 40 and 45 rows', async () => {
  await app.getTagRow('Water plants').click();

  expect(await countLoadedRows()).toBe(20);
  await app.pressControl('Load more');
  expect(await countLoadedRows()).toBe(40);
  await app.pressControl('Load more');
  expect(await countLoadedRows()).toBe(45);
  expect(await app.getControl('Load more').count()).toBe(0);
});

describe('8. Delete an entry', () => {
  beforeEach(async () => {
    await app.getTagRow('Descale kettle').click();
    await app.dragElement(getRow(0), SWIPE_LEFT);
    await app.pressControl('Delete');
  });

  test('home shows the older time after a reload', async () => {
    await app.page.reload();

    expect(await app.getTagRow('Descale kettle').textContent()).toContain(
      '35 d',
    );
  });

  test('Undo restores it', async () => {
    await app.pressControl('Undo');
    await app.page.reload();

    expect(await app.getTagRow('Descale kettle').textContent()).toContain(
      '5 d 2 h',
    );
  });
});

test('opening a row closes the one that was open', async () => {
  await app.getTagRow('Descale kettle').click();
  await app.dragElement(getRow(0), SWIPE_LEFT);

  await app.dragElement(getRow(1), SWIPE_LEFT);
  await app.getControl('Delete').hover();
  await getRow(0).hover();

  expect(await countOpenRows()).toBe(1);
});

test('a recycled row is not left open', async () => {
  await app.getTagRow('Take medicine').click();
  await app.dragElement(getRow(0), SWIPE_LEFT);

  await app.pressControl('Load more');
  await countLoadedRows();

  expect(await countOpenRows()).toBe(0);
});

test('12. Delete a tag: it and its history are gone after a reload', async () => {
  await app.getTagRow('Water plants').click();
  await app.pressControl('Edit');

  await app.pressControl('Delete tag');
  await app.pressControl('Delete');
  await app.page.reload();
  await app.waitForText('Take medicine');

  expect(await app.getTagRow('Water plants').count()).toBe(0);
  expect(await app.readStoredValue('taps:sample-plant')).toBeNull();
});
