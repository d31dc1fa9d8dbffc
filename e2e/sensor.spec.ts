import type { Page } from '@playwright/test';
import { acceptNotice } from './support/driver.ts';
import { expect, test } from './support/test.ts';

/** Safari's guard: it asks only during a tap, and forgets the answer with the page. */
const askLikeSafari = (page: Page, answer: PermissionState) =>
  page.addInitScript((answer) => {
    let answered = false;
    Object.assign(DeviceMotionEvent, {
      async requestPermission() {
        answered ||= window.event?.type === 'click';
        if (!answered) throw new DOMException('A tap is needed', 'NotAllowedError');
        return answer;
      },
    });
  }, answer);

async function openSettings(page: Page, site: string) {
  await page.context().grantPermissions(['geolocation', 'accelerometer', 'gyroscope']);
  await page.context().setGeolocation({ latitude: 42.23, longitude: -8.72 });
  await page.goto(site);
  await acceptNotice(page);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

test("the browser's own accelerometer reaches the calibration", async ({ page, site }) => {
  const session = await page.context().newCDPSession(page);
  const readings = { accelerometer: 9.8, 'linear-acceleration': 0, gyroscope: 0 } as const;
  for (const type of Object.keys(readings) as (keyof typeof readings)[]) {
    await session.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
    const reading = { xyz: { x: 0, y: readings[type], z: 0 } };
    await session.send('Emulation.setSensorOverrideReadings', { type, reading });
  }
  await openSettings(page, site);
  await expect(page.getByText(/^It is learning how the device is mounted/)).toBeVisible();
});

test('Settings says when a device gives no readings', async ({ page, site }) => {
  await openSettings(page, site);
  await expect(page.getByText(/^This device gives no readings/)).toBeVisible();
});

test('Safari is asked beside location, and on the first tap of a later visit', async ({
  page,
  site,
}) => {
  await askLikeSafari(page, 'denied');
  await openSettings(page, site);
  const refused = page.getByText(/^Motion access was refused/);
  await expect(refused).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^The browser needs your permission/)).toBeVisible();
  await page.getByRole('radio', { name: 'Taxi' }).click();
  await expect(refused).toBeVisible();
});
