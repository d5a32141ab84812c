import { expect, test } from '@playwright/test';

import { createTouchscreen, getButton, getCenter, openPreview, pickFiles } from './support/preview';
import { DAMAGED_PDF_FILE, JPEG_FILE, LOCKED_PDF_FILE, PDF_FILE, PNG_FILE } from '../__tests__/fakes/picked-files';
import { createEntries, createPlan } from '../__tests__/support/plans';

const LONG_PRESS_MS = 600;

async function openTask(page) {
  await page.getByRole('button', { name: /^Kitchen renovation, / }).click();
  await page.getByRole('button', { name: /^Demolition, / }).click();
}

async function launchTask(page, path = '/') {
  await openPreview(page, { entries: createEntries([createPlan([{ title: 'Demolition' }])]), path });
  await openTask(page);
}

async function expectStorageFigure(page, expectedText) {
  await page.reload();
  await getButton(page, 'Settings').click();
  await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  await getButton(page, 'Back').click();
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('attachments');
    return (await Array.fromAsync(directory.keys())).length;
  });
}

/** The number of dark pixels tells a drawn page from a blank one. */
function countDarkPixels(canvas) {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 64 && data[index + 3] > 0).length;
}

test('a PNG, a JPEG and a PDF are attached, viewed after a reload and removed', async ({ page }) => {
  await launchTask(page);
  await pickFiles(page, 'Add image', PNG_FILE, JPEG_FILE);
  await pickFiles(page, 'Add PDF', PDF_FILE);
  await expect(page.getByText('3 of 20')).toBeVisible();
  await expectStorageFigure(page, '12 KB');

  await openTask(page);
  await getButton(page, 'Image, north-wall.png').click();
  await expect(page.getByRole('img', { name: 'north-wall.png' })).toHaveJSProperty('naturalWidth', PNG_FILE.width);
  await getButton(page, 'Next image').click();
  await expect(page.getByRole('img', { name: 'sink.jpg' })).toHaveJSProperty('naturalWidth', JPEG_FILE.width);
  await getButton(page, 'Back').click();

  await getButton(page, 'PDF, permit.pdf').click();
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  const lastPage = page.locator('canvas').nth(2);
  await lastPage.scrollIntoViewIfNeeded();
  await expect(page.getByText('Page 3 of 3')).toBeVisible();
  expect(await lastPage.evaluate(countDarkPixels)).toBeGreaterThan(0);
  await getButton(page, 'Remove attachment').click();
  await getButton(page, 'Remove').click();

  for (const tileName of ['Image, north-wall.png', 'Image, sink.jpg']) {
    await getButton(page, tileName).click({ delay: LONG_PRESS_MS });
    await getButton(page, 'Remove').click();
  }
  await expect(page.getByText('0 of 20')).toBeVisible();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
  await expectStorageFigure(page, '0 KB');
});

test('a full row of tiles spans the section at any width', async ({ page }) => {
  await launchTask(page);
  await pickFiles(page, 'Add image', ...Array(10).fill(PNG_FILE));
  const count = page.getByText('10 of 20');
  const tiles = getButton(page, 'Image, north-wall.png');
  const getRightEdge = (elements) => Math.max(...elements.map((element) => element.getBoundingClientRect().right));

  for (const width of [320, 390, 599]) {
    await page.setViewportSize({ width, height: 844 });
    await expect
      .poll(async () => (await tiles.evaluateAll(getRightEdge)) - (await count.evaluateAll(getRightEdge)))
      .toBeCloseTo(0, 0);
  }
});

test.describe('in the image viewer', () => {
  let image;
  let center;
  let fittedBox;
  let touchscreen;

  test.beforeEach(async ({ page }) => {
    await launchTask(page);
    await pickFiles(page, 'Add image', PNG_FILE, JPEG_FILE);
    await getButton(page, 'Image, north-wall.png').click();
    image = page.getByRole('img', { name: 'north-wall.png' });
    await expect(image).toBeVisible();
    [center, fittedBox, touchscreen] = await Promise.all([
      getCenter(image),
      image.boundingBox(),
      createTouchscreen(page),
    ]);
  });

  const getScale = async () => (await image.boundingBox()).width / fittedBox.width;
  const offsetPoint = (deltaX) => ({ x: center.x + deltaX, y: center.y });

  test('a swipe shows the next image', async ({ page }) => {
    await touchscreen.drag(offsetPoint(400), offsetPoint(-400));

    await expect(page.getByRole('heading', { name: 'sink.jpg' })).toBeVisible();
  });

  test('a rotation refits the image', async ({ page }) => {
    await page.setViewportSize({ width: 834, height: 1194 });

    await expect.poll(() => image.boundingBox()).toMatchObject({ x: 0, width: 834 });
  });

  test('a pinch zooms', async () => {
    await touchscreen.start(offsetPoint(-60), offsetPoint(60));
    for (let distance = 70; distance <= 240; distance += 10) {
      await touchscreen.move(offsetPoint(-distance), offsetPoint(distance));
    }
    await touchscreen.end();

    await expect.poll(getScale).toBeGreaterThan(2);
  });

  test('a double tap zooms, and a drag then pans', async ({ page }) => {
    await page.mouse.dblclick(center.x, center.y, { delay: 30 });
    await expect.poll(getScale).toBeCloseTo(4);

    // The gallery enables panning again one render after the zoom animation ends, which the page does not expose.
    await expect(async () => {
      await touchscreen.drag(center, offsetPoint(-300));
      expect((await getCenter(image)).x).toBeLessThan(center.x - 200);
    }).toPass();
    await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
  });
});

for (const [file, expectedTitle] of [
  [LOCKED_PDF_FILE, 'This PDF is locked'],
  [DAMAGED_PDF_FILE, 'This file cannot be opened'],
]) {
  test(`${file.name} shows "${expectedTitle}"`, async ({ page }) => {
    await launchTask(page);
    await pickFiles(page, 'Add PDF', file);
    await getButton(page, `PDF, ${file.name}`).click();

    await expect(page.getByText(expectedTitle)).toBeVisible();
  });
}

test('?photos=denied refuses access until the settings are opened', async ({ page }) => {
  await launchTask(page, '/?photos=denied');
  await getButton(page, 'Add image').click();
  await getButton(page, 'Open Settings').click();
  await pickFiles(page, 'Add image', PNG_FILE);

  await expect(page.getByText('1 of 20')).toBeVisible();
});

test('?photos=limited shows the note', async ({ page }) => {
  await launchTask(page, '/?photos=limited');
  await pickFiles(page, 'Add image', PNG_FILE);

  await expect(page.getByText(/^Photo access is limited/)).toBeVisible();
});

test('?disk=full refuses a file', async ({ page }) => {
  await launchTask(page, '/?disk=full');
  await pickFiles(page, 'Add PDF', PDF_FILE);

  await expect(page.getByRole('dialog', { name: 'Not enough storage space' })).toContainText('permit.pdf');
});
