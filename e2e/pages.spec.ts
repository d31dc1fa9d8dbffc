import type { Page } from '@playwright/test';
import type { CarPark } from '@tla/core';
import { beforeLine } from '@tla/sim/stand-in';
import { acceptNotice } from './support/driver.ts';
import { tapStorage } from './support/storage.ts';
import { expect, test } from './support/test.ts';

const NO_PLACES = 'Star a car park or key point to keep it here';
const NO_TRIPS = /^No trips yet/;

const carPark = (name: string, metres: number, freeSpaces: number | null = 42): CarPark => ({
  id: `p${metres}`,
  name,
  ...beforeLine(metres),
  capacity: 300,
  freeSpaces,
  updatedAt: freeSpaces === null ? null : new Date().toISOString(),
});

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const confirm = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function openFromMore(page: Page, name: string) {
  await openTab(page, 'More');
  await press(page, name);
}

test('check 8: a car park without figures is listed as "No data"', async ({
  city,
  driver,
  page,
}) => {
  city.carParks = [carPark('Far', 0), carPark('Near', 900, null), carPark('<b>Middle</b>', 500, 0)];
  await driver.open();
  await driver.fix(1000, 0);
  await page.clock.resume();
  await openTab(page, 'Parking');

  const rows = [900, 500, 0].map((metres) => page.getByTestId(`car-park-p${metres}`));
  await expect(rows[0]).toContainText(/Near100 m.*No data/);
  await expect(rows[1]).toContainText(/<b>Middle<\/b>500 m.*Full/);
  await expect(rows[2]).toContainText('42 free');
  const tops = await Promise.all(rows.map(async (row) => (await row.boundingBox())!.y));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
});

test('check 9: star a car park, rename it, reload, delete it', async ({ city, page, site }) => {
  city.carParks = [carPark('Areal', 500)];
  const storage = await tapStorage(page);
  await page.goto(site);
  await acceptNotice(page);
  await openFromMore(page, 'Saved places');
  await expect(page.getByText(NO_PLACES)).toBeVisible();

  await openTab(page, 'Parking');
  await press(page, 'Star Areal');
  await openTab(page, 'More');
  await press(page, 'Rename Areal');
  await page.getByRole('textbox', { name: 'Name' }).fill(' Oficina 🅿️ ');
  await confirm(page, 'Save');

  await storage.reload();
  await press(page, 'Delete Oficina 🅿️');
  await confirm(page, 'Delete');
  await expect(page.getByText(NO_PLACES)).toBeVisible();
  await storage.reload();
  await expect(page.getByText(NO_PLACES)).toBeVisible();
});

test('check 10: a drive and 5 minutes at a stand leave one trip, through a reload', async ({
  city,
  driver,
  page,
}) => {
  city.show('green', 60);
  const storage = await tapStorage(page);
  await driver.open();
  await driver.fix(100, 36);
  await driver.drive(15);
  for (let stood = 0; stood <= 5 * 60; stood += 10) {
    await driver.wait(stood === 0 ? 1_000 : 10_000);
    await driver.fix(-55, 0);
  }
  await page.clock.resume();
  await openFromMore(page, 'Trip log');
  await expect(page.getByRole('button', { name: /^Delete the trip/ })).toHaveCount(1);

  await storage.reload();
  for (const count of ['Lights met: 1', 'Green passes: 1', 'Red-risk warnings: 0']) {
    await expect(page.getByLabel(count)).toBeVisible();
  }
  await press(page, /^Delete the trip/);
  await confirm(page, 'Delete');
  await expect(page.getByText(NO_TRIPS)).toBeVisible();
  await storage.reload();
  await expect(page.getByText(NO_TRIPS)).toBeVisible();
});

test('Clear data returns to First launch, and storage works after it', async ({
  city,
  page,
  site,
}) => {
  city.carParks = [carPark('Areal', 500), carPark('Colón', 600)];
  const storage = await tapStorage(page);
  await page.goto(site);
  await acceptNotice(page);
  await openTab(page, 'Parking');
  await press(page, 'Star Areal');
  await openFromMore(page, 'Settings');
  await press(page, 'Clear data');
  await confirm(page, 'Clear data');

  await acceptNotice(page);
  await openTab(page, 'Parking');
  await press(page, 'Star Colón');
  await storage.reload();
  await expect(page.getByRole('button', { name: 'Unstar Colón' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Star Areal', exact: true })).toBeVisible();
});

test('a second tab starts, and says that it cannot keep changes', async ({
  context,
  page,
  site,
}) => {
  await page.goto(site);
  await acceptNotice(page);

  const second = await context.newPage();
  await second.goto(site);
  await acceptNotice(second);
  await openTab(second, 'More');
  await expect(second.getByText(/^Storage cannot be opened/)).toBeVisible();
});
