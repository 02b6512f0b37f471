import { expect } from '@playwright/test';
import { test } from './support/app';

test.beforeEach(({ app }) => app.openTool('carton'));

async function getKeyCentre(app, label) {
  const { x, y, width, height } = await app.getById(`key-${label}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function createTouchDispatcher(page) {
  const session = await page.context().newCDPSession(page);
  return (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
}

test('9 1/2 × 6 1/4 × 3 3/8 takes 9 taps', async ({ app }) => {
  await app.chooseOption('unit', 'in');
  const readTapCount = await app.startTapCounter();
  await app.getField('length').tap();
  await app.tapKeys('9', '1/2', 'next', '6', '1/4', 'next', '3', '3/8');
  await app.expectFieldValues({ length: '9 1/2', width: '6 1/4', height: '3 3/8' });
  expect(await readTapCount()).toBe(9);

  await app.tapKeys('next', '1', '1/4', '+1/16', '+1/16');
  await app.expectResults({ sheetSizeIn: '32.88 × 9.63', sheetSizeFraction: '32 7/8 × 9 5/8' });
});

test('a mm box takes an inch joint from the keypad', async ({ app }) => {
  await app.getField('joint').tap();
  await app.tapKeys('in', '1', '3/8');
  await app.expectFieldValues({ joint: '1 3/8', length: '400' });
  await app.expectResults({ sheetSizeMm: '1434.93 × 550' });
});

test('fast and overlapping taps drop no key', async ({ app, page }) => {
  await app.getField('length').tap();
  const dispatchTouch = await createTouchDispatcher(page);
  const points = await Promise.all(
    [...'1122', 'next', ...'345', 'next'].map((label) => getKeyCentre(app, label)),
  );
  await Promise.all(
    points.flatMap((point) => [dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd', [])]),
  );

  const firstFinger = { ...(await getKeyCentre(app, '7')), id: 0 };
  await dispatchTouch('touchStart', [firstFinger]);
  await dispatchTouch('touchStart', [firstFinger, { ...(await getKeyCentre(app, '9')), id: 1 }]);
  await dispatchTouch('touchEnd', []);
  await app.expectFieldValues({ length: '1122', width: '345', height: '79' });
});

test('backspace deletes one character, and clears when held', async ({ app, page }) => {
  await app.getField('quantity').tap();
  await expect(app.getById('key-decimal')).toBeDisabled();
  await app.tapKeys(...'12345', 'backspace');
  await app.expectFieldValues({ quantity: '1234' });
  const dispatchTouch = await createTouchDispatcher(page);
  await dispatchTouch('touchStart', [await getKeyCentre(app, 'backspace')]);
  await app.expectFieldValues({ quantity: '' });
});

test('a mouse, the caret and a hardware keyboard work with the keypad', async ({ app, page }) => {
  await app.getField('length').click();
  await page.keyboard.type('15');
  await page.keyboard.press('ArrowLeft');
  for (const label of '234') await app.getById(`key-${label}`).click();
  await page.keyboard.press('Enter');
  await page.keyboard.type('310');
  await page.keyboard.press('Tab');
  await page.keyboard.type('260');
  await app.expectFieldValues({ length: '12345', width: '310', height: '260' });
});

test('the keypad and the system keyboard never show together', async ({ app }) => {
  await app.expandSections();
  await app.getField('length').tap();
  await expect(app.getField('length')).toHaveAttribute('inputmode', 'none');
  await app.tapKeys('keyboard');
  await expect(app.getField('length')).toHaveAttribute('inputmode', 'text');
  await expect(app.getById('keypad')).toHaveCount(0);
  await expect(app.getField('length')).toBeFocused();

  await app.getField('width').tap();
  await expect(app.getById('keypad')).toBeVisible();
  await app.getField('title').tap();
  await expect(app.getById('keypad')).toHaveCount(0);
});

test('at 320 × 568, Next visits every field in reading order with its message and the price visible', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.enterCase({ options: { ply: '5', basis: 'internal' }, fields: {} });
  const fieldNames = await page
    .locator('input[inputmode="none"]')
    .evaluateAll((inputs) => inputs.map((input) => input.dataset.testid.replace('field-', '')));
  expect(fieldNames.slice(0, 4)).toEqual(['length', 'width', 'height', 'joint']);
  await app.getField('length').tap();
  for (const name of fieldNames) {
    await expect(app.getField(name)).toBeFocused();
    await page.keyboard.insertText('91/2');
    for (const element of [app.getField(name), app.getError(name), app.getResult('unitPrice')]) {
      await expect(element).toBeInViewport({ ratio: 0.99 });
    }
    await app.tapKeys('next');
  }
});
