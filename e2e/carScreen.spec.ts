import { expect, test } from './support/test.ts';

for (const viewport of [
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
      await expect(page.getByRole('tab')).toHaveCount(0);
      await expect(page.getByRole('button', { disabled: false })).toHaveAccessibleName('Mute');
    });
  });
}
