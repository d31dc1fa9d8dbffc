import { mosquittoPath } from '../support/needs.ts';
import { test as base, expect } from '../support/test.ts';
import { backendOver } from './backend.ts';
import { watchCard } from './cardWatch.ts';
import { Controller } from './controller.ts';
import { startDriving } from './drive.ts';
import { startLink } from './link.ts';

const mosquitto = mosquittoPath();

interface Fault {
  begin(): unknown;
  end(): unknown;
  /** Some of the light's messages still get through, so the card need not fall silent. */
  partial?: boolean;
}

interface Fixtures {
  givesEndTimes: boolean;
  backend: Awaited<ReturnType<typeof backendOver>>;
  controller: Controller;
  link: Awaited<ReturnType<typeof startLink>>;
  /** Changes the light during a fault, and holds the card to the truth until it has recovered. */
  endure: (name: string, fault: Fault) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  givesEndTimes: [true, { option: true }],

  backend: async ({}, use, testInfo) => {
    testInfo.skip(!mosquitto, 'Mosquitto is not installed');
    const backend = await backendOver(mosquitto!);
    try {
      await backend.startBroker();
      await backend.startServer();
      await use(backend);
    } finally {
      await backend.stop();
    }
  },

  controller: async ({ backend, givesEndTimes }, use) => {
    const controller = new Controller(backend.brokerUrl, givesEndTimes);
    await use(controller);
    await controller.stop();
  },

  link: async ({ backend, site }, use) => {
    const link = await startLink(backend.url, site);
    await use(link);
    link.stop();
  },

  endure: async ({ page, controller, link }, use) => {
    const card = await watchCard(page, controller);
    const banner = page.getByText('Live data unavailable');
    const lamp = expect.poll(card.lamp, { intervals: [100] });
    async function showsTheLight() {
      await lamp.toMatch(new RegExp(`^${controller.colour}(, \\d+ seconds)?$`, 'i'));
      await expect(banner).toBeHidden();
    }

    await startDriving(page, link.url);
    await showsTheLight();
    await use((name, { begin, end, partial }) =>
      test.step(name, async () => {
        await begin();
        controller.changeLight();
        await card.outlast(Date.now());
        expect(await card.breaches()).toEqual([]);
        if (!partial) {
          await lamp.toBe('Unknown');
          await expect(banner).toBeVisible();
        }

        await end();
        await showsTheLight();
        expect(await card.breaches()).toEqual([]);
      }),
    );
  },
});
