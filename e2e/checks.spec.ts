import type { LatLon, Zone } from '@tla/core';
import { beforeLine, standInCrossing } from '@tla/sim/stand-in';
import { acceptNotice } from './support/driver.ts';
import { expect, test } from './support/test.ts';

const ANY_ADVICE = /≥|≤|Prepare to stop|^Stop$/;
const ANY_ARROW = /arrow$/;

test('check 1: green with time to pass gives a green arrow and no warning', async ({
  city,
  driver,
}) => {
  city.show('green', 12);
  await driver.open();
  await driver.fix(80, 40);

  await expect(driver.card.getByLabel('Green arrow')).toBeVisible();
  await expect(driver.card.getByLabel('Green, 12 seconds')).toBeVisible();
  await expect(driver.card.getByText('≥ 30 km/h')).toBeVisible();
  await driver.drive(8);
  expect(await driver.observed()).toMatchObject({ flashes: 0, tones: 0 });
});

test('check 2: a green about to end gives an amber arrow and "Prepare to stop"', async ({
  city,
  driver,
}) => {
  city.show('green', 4);
  await driver.open();
  await driver.fix(100, 40);

  await expect(driver.card.getByLabel('Amber arrow')).toBeVisible();
  await expect(driver.card.getByText('Prepare to stop')).toBeVisible();
});

test('check 3: red for 20 s at 200 m advises "≤ 35 km/h" with a red arrow', async ({
  city,
  driver,
}) => {
  city.show('red', 20);
  await driver.open();
  await driver.fix(200, 50);

  await expect(driver.card.getByText('≤ 35 km/h')).toBeVisible();
  await expect(driver.card.getByLabel('Red arrow')).toBeVisible();
  await expect(driver.card.getByTestId('green-band')).toBeVisible();
});

test('check 4: running at a red fires the flash and the tone once', async ({
  page,
  city,
  driver,
}) => {
  city.show('red', 30);
  await driver.open();
  await driver.fix(20, 50);

  const flash = page.getByTestId('red-flash');
  await expect(flash).toHaveText('Red light ahead');
  expect(await flash.boundingBox()).toEqual({ x: 0, y: 0, ...page.viewportSize() });
  await driver.drive(4);
  await expect(flash).toBeHidden();
  expect(await driver.observed()).toMatchObject({ flashes: 1, tones: 1 });
});

test('check 5: an uncovered crossing has no countdown, and its detail says so', async ({
  page,
  city,
  driver,
}) => {
  city.crossings = [standInCrossing('c1', beforeLine(0), false)];
  city.show('green', 12);
  await driver.open();
  await driver.fix(60, 30);

  await expect(driver.card.getByText('Light not covered')).toBeVisible();
  await expect(driver.card.getByTestId('countdown')).toBeHidden();
  await driver.drive(3, 0);
  await page.clock.resume();
  await page.getByRole('button', { name: /^Cruce c1/ }).click();
  await expect(page.getByRole('dialog').getByText('Not available for this crossing')).toBeVisible();
});

test('check 6: 10 s after the feed stops, the phase is unknown and the advice is gone', async ({
  page,
  city,
  driver,
}) => {
  city.show('red', 40);
  await driver.open();
  await driver.fix(280, 30);
  await expect(driver.card.getByText(ANY_ADVICE)).toBeVisible();

  city.signals = () => {
    throw new Error('The feed has stopped.');
  };
  await driver.drive(9);
  await expect(driver.card.getByLabel('Red, 31 seconds, delayed')).toBeVisible();
  await expect(driver.card.getByText(ANY_ADVICE)).toBeVisible();
  await expect(page.getByText('Live data unavailable')).toBeVisible();

  await driver.drive(2);
  await expect(driver.card.getByText('Unknown')).toBeVisible();
  await expect(driver.card.getByText(ANY_ADVICE)).toBeHidden();
  await expect(driver.card.getByLabel(ANY_ARROW)).toBeHidden();
  await expect(driver.card.getByTestId('countdown')).toBeHidden();
});

test('check 7: entering a school zone in its hours shows its banner', async ({
  page,
  city,
  driver,
}) => {
  const school = (from: number, to: number, activeHours: string): Zone => ({
    id: `school-${from}`,
    kind: 'school',
    limitKmh: 30,
    activeHours,
    polygon: [
      beforeLine(from, -40),
      beforeLine(from, 40),
      beforeLine(to, 40),
      beforeLine(to, -40),
    ].map(({ lat, lon }): LatLon => [lat, lon]),
  });
  city.zones = [school(650, 590, 'off'), school(580, 400, 'Mo-Su 00:00-24:00')];
  const banner = page.getByText('School zone – 30 km/h');
  await driver.open();
  await driver.fix(605, 36);
  await driver.drive(1);
  await expect(driver.card).toBeVisible();
  await expect(banner).toBeHidden();

  await driver.drive(3);
  await expect(banner).toBeVisible();
});

test('check 11: with location denied, the map opens in browse-only mode', async ({
  page,
  site,
}) => {
  await page.context().grantPermissions([]);
  await page.goto(site);
  await acceptNotice(page);

  await expect(page.getByText('Browse-only mode')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cruce c1/ })).toBeAttached();
  await expect(page.getByText('Waiting for movement')).toBeHidden();
});

test('check 12: going offline while driving shows the banner and ends the advice', async ({
  page,
  city,
  driver,
}) => {
  city.show('red', 25);
  await driver.open();
  await driver.fix(280, 40);
  await driver.drive(4);
  await expect(driver.card.getByText(ANY_ADVICE)).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Live data unavailable')).toBeVisible();
  await expect(driver.card.getByText(ANY_ADVICE)).toBeHidden();
  await expect(driver.card.getByLabel(ANY_ARROW)).toBeHidden();
  await expect(driver.card.getByTestId('countdown')).toBeHidden();

  await page.context().setOffline(false);
  await driver.drive(2);
  await expect(driver.card.getByText(ANY_ADVICE)).toBeVisible();
  await expect(page.getByText('Live data unavailable')).toBeHidden();
});
