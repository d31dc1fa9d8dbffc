import type { Alert } from '@tla/core';
import { beforeLine, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { acceptNotice } from './support/driver.ts';
import { tapStorage } from './support/storage.ts';
import { expect, test } from './support/test.ts';

const works = (street: string, metres: number): Alert => ({
  id: 'w1',
  kind: 'works',
  ...beforeLine(metres, 60),
  street,
  description: '',
  severity: 'med',
  startsAt: new Date(0).toISOString(),
  endsAt: null,
});

test('the first launch gives its three safety points, and only once', async ({ page, site }) => {
  const storage = await tapStorage(page);
  await page.goto(site);
  await expect(page.getByText('Mount the device')).toBeVisible();
  await expect(page.getByText('Don’t touch it while moving')).toBeVisible();
  await expect(page.getByText('The advice never overrides real signals or the law.')).toBeVisible();
  await expect(page.getByText(/under a random id/)).toBeVisible();
  await acceptNotice(page);
  await expect(page.getByRole('button', { name: /^Cruce c1/ })).toBeAttached();

  await storage.reload();
  await expect(page.getByRole('switch', { name: /Lights/ })).toBeVisible();
});

test('a marker shows its countdown and opens its approaches, and its chip hides it', async ({
  page,
  city,
  site,
}) => {
  city.show('red', 50);
  await page.goto(site);
  await acceptNotice(page);
  const marker = page.getByRole('button', { name: /^Cruce c1: Red, \d+ seconds/ });
  await marker.click();

  const sheet = page.getByRole('dialog', { name: 'Cruce c1' });
  await expect(sheet).toContainText(/Northbound.*Red\d+ s.*Last update \d\d:\d\d:\d\d/);
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('switch', { name: 'Lights 1' }).click();
  await expect(page.getByRole('button', { name: /^Cruce c1/ })).toBeHidden();
});

test('of markers that overlap, the one under the finger opens', async ({ page, city, site }) => {
  const junction = standInCrossing();
  city.crossings = [junction, standInCrossing('c2', beforeLine(0, 40))];
  city.alerts = [{ ...works('Gran Vía', 0), lat: junction.lat, lon: junction.lon }];
  await page.goto(site);
  await acceptNotice(page);

  for (const title of ['Cruce c1', 'Cruce c2', 'Road works']) {
    const marker = page.getByRole('button', { name: new RegExp(`^${title}:`) });
    const { x, y, width } = (await marker.boundingBox())!;
    await page.mouse.click(x + width / 2, y + width / 2);
    await page.getByRole('dialog', { name: title }).getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test("the row in an alert's sheet leads back to the one map", async ({ page, city, site }) => {
  city.alerts = [works('Gran Vía', -200)];
  await page.goto(site);
  await acceptNotice(page);
  for (let round = 0; round < 3; round++) {
    await page.getByRole('button', { name: 'Road works: Gran Vía' }).click();
    await page.getByRole('dialog').getByText('Road works · Gran Vía').click();
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.locator('canvas')).toHaveCount(1);
});

test('at speed the lists close, and only mute answers a tap', async ({ page, city, driver }) => {
  city.show('green', 40);
  await driver.open();
  await page.getByRole('tab', { name: 'Parking' }).click();
  await expect(page).toHaveURL(/parking$/);

  await driver.fix(150, 30);
  await driver.drive(1);
  await expect(driver.card).toBeVisible();
  await expect(page).toHaveURL(/\/$/);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page.locator('button[aria-label^="Cruce c1"]')).toBeDisabled();
  await page.getByRole('button', { name: 'Mute' }).click();
  await expect(page.getByRole('button', { name: 'Unmute' })).toBeVisible();
});

test('a sheet closes as the vehicle sets off', async ({ page, driver }) => {
  await driver.open();
  await page.getByRole('button', { name: /^Cruce c1/ }).dispatchEvent('click');
  await expect(page.getByRole('dialog')).toBeVisible();

  await driver.fix(150, 30);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(driver.card).toBeVisible();
});

test('a red turn lane shows beside a green straight on', async ({ city, driver }) => {
  const crossing = standInCrossing();
  const [approach] = crossing.approaches;
  crossing.approaches = [
    { ...approach, id: 'c1-left', movements: ['left'] },
    { ...approach, movements: ['straight'] },
  ];
  city.crossings = [crossing];
  city.signals = (now) => [
    standInSignal('green', 20, now),
    standInSignal('red', 35, now, { approachId: 'c1-left' }),
  ];
  await driver.open();
  await driver.fix(100, 40);

  await expect(driver.card.getByLabel('Green, 20 seconds')).toBeVisible();
  await expect(driver.card.getByLabel('Left: Red, 35 seconds')).toBeVisible();
});

test("a marker ahead shows the driver's own road, never the cross street's green", async ({
  page,
  city,
  driver,
}) => {
  const beyond = standInCrossing('c2', beforeLine(-200));
  const [own] = beyond.approaches;
  beyond.approaches = [{ ...own, id: 'c2-across', bearingDeg: 90 }, own];
  city.crossings = [standInCrossing(), beyond];
  city.signals = (now) => [
    standInSignal('green', 30, now),
    standInSignal('green', 30, now, { approachId: 'c2-across' }),
    standInSignal('red', 33, now, { approachId: own.id }),
  ];
  await driver.open();
  await driver.fix(100, 30);
  await driver.drive(3);

  await expect(page.locator('button[aria-label^="Cruce c2"]')).toHaveAttribute('aria-label', /Red/);
});

test('simulated signals say "Demo" and never guide a real position', async ({
  page,
  city,
  driver,
}) => {
  city.signalsOrigin = 'simulated';
  city.show('red', 30);
  await driver.open();
  await driver.fix(20, 50);

  await expect(driver.card.getByText('Demo signals only')).toBeVisible();
  await expect(page.getByText('Demo', { exact: true })).toBeVisible();
  await expect(driver.card.getByTestId('countdown')).toBeHidden();
  await expect(page.locator('button[aria-label^="Cruce c1"]')).toHaveText('');
  expect(await driver.observed()).toMatchObject({ flashes: 0, tones: 0 });
});

test("a feed's text stays text on the card, the banner and the map", async ({
  page,
  city,
  driver,
}) => {
  const markup = '<b id="injected">Rúa</b> {{kind}} $t(drive.warning)';
  city.crossings = [{ ...standInCrossing(), name: `Cruce ${markup}` }];
  city.alerts = [works(markup, -200)];
  city.show('green', 40);
  await driver.open();
  await driver.fix(150, 30);
  await driver.drive(4);

  await expect(driver.card.getByText(`Cruce ${markup}`)).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: 'Road works in' })).toContainText(markup);
  await expect(page.locator('#injected')).toHaveCount(0);
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('the card follows the language of the device', async ({ city, driver }) => {
    city.show('green', 4);
    await driver.open();
    await driver.fix(100, 40);

    await expect(driver.card.getByText('Ve frenando')).toBeVisible();
    await expect(driver.card.getByLabel('Verde, 4 segundos')).toBeVisible();
  });
});
