import { snapshot } from '@tla/city/snapshot';
import { beforeLine, standInCrossing, standInSignal } from '@tla/sim/stand-in';
import { acceptNotice } from './support/driver.ts';
import { browserGps } from './support/gps.ts';
import { tapStorage } from './support/storage.ts';
import { expect, test } from './support/test.ts';

for (const viewport of [
  { width: 844, height: 350 },
  { width: 800, height: 480 },
  { width: 1280, height: 720 },
]) {
  test.describe(`at ${viewport.width}x${viewport.height}`, () => {
    test.use({ viewport });

    test('/car shows the card beside the map, with nothing to open', async ({
      page,
      city,
      driver,
    }) => {
      city.show('red', 20);
      await driver.open('/car');
      await driver.fix(200, 50);

      await expect(driver.card.getByText('≤ 35 km/h')).toBeVisible();
      await expect(driver.card).toBeInViewport({ ratio: 1 });
      const card = (await driver.card.boundingBox())!;
      expect(card.x + card.width).toBeLessThan(0.6 * viewport.width);
      const fontSize = await driver.card
        .getByTestId('countdown')
        .evaluate((figure) => parseFloat(getComputedStyle(figure).fontSize));
      expect(fontSize).toBeGreaterThanOrEqual(64);

      await expect(page).toHaveURL(/\/car$/);
      await expect(page.locator('canvas')).toBeVisible();
      await expect(page.getByTestId('followed-vehicle')).toBeVisible();
      await expect(page.getByRole('tab')).toHaveCount(0);
      await expect(page.getByRole('button', { disabled: false })).toHaveAccessibleName('Mute');
    });

    test("/car shows the city's longest name as well as a turn signal", async ({
      city,
      driver,
    }) => {
      const [name] = snapshot.crossings.map(({ name }) => name).sort((a, b) => b.length - a.length);
      const [approach] = standInCrossing().approaches;
      city.crossings = [
        standInCrossing('c2', beforeLine(-200)),
        {
          ...standInCrossing(),
          name,
          approaches: [
            { ...approach, movements: ['straight'] },
            { ...approach, id: 'c1-left', movements: ['left'] },
          ],
        },
      ];
      city.signals = (now) => [
        standInSignal('green', 20, now),
        standInSignal('red', 35, now, { approachId: 'c1-left' }),
      ];
      await driver.open('/car');
      await driver.fix(100, 40);

      await expect(driver.card.getByLabel(/^Left: Red/)).toBeVisible();
      await expect(driver.card).toBeInViewport({ ratio: 1 });
      await expect(driver.card.getByText(name)).toBeVisible();
      // A short screen gives the name one line.
      if (viewport.height < 480) return;
      const hiddenPx = await driver.card
        .getByText(name)
        .evaluate(
          (text) => text.scrollWidth - text.clientWidth + text.scrollHeight - text.clientHeight,
        );
      expect(hiddenPx).toBeLessThan(3);
    });
  });
}

test('/car asks for a tap while the browser blocks sound', async ({ page, context, site }) => {
  const storage = await tapStorage(page);
  await page.goto(`${site}/car`);
  await acceptNotice(page);
  await expect(page.getByRole('button', { name: 'Mute' })).toBeVisible();
  await storage.settled();
  await page.close();

  const untouched = await context.newPage();
  const mapOpened = untouched.waitForEvent('worker', (worker) => worker.url().includes('maplibre'));
  await untouched.goto(`${site}/car`);
  // Playwright's looking at a page counts as touching it.
  await mapOpened;
  await untouched.getByRole('button', { name: 'Tap for sound' }).click();
  await expect(untouched.getByRole('button', { name: 'Mute', exact: true })).toBeVisible();
});

test('/car without WebGL says so, with no vehicle over the words', async ({
  page,
  city,
  driver,
  site,
}) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  await page.context().grantPermissions(['geolocation']);
  city.show('red', 20);
  await page.goto(`${site}/car`);
  await acceptNotice(page);
  await expect(page.getByText('This browser cannot draw the map')).toBeVisible();
  const gps = await browserGps(page);
  await gps(beforeLine(200), 30);

  await expect(driver.card.getByTestId('countdown')).toBeVisible();
  await expect(page.getByTestId('followed-vehicle')).toHaveCount(0);
});
