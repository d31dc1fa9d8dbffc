import { connect } from 'mqtt';
import { group, mapMessage, spatMessage } from '../../server/test/support/messages.ts';

export type Colour = 'green' | 'red';

const CROSSING = 7001;
const SPAT_EVERY_MS = 200;
const PROMISED_MS = 90_000;

/**
 * One crossing's controller. Its light changes only when told to, long before the end that it has
 * promised, as for a fire engine: no countdown can foresee that.
 */
export class Controller {
  /** What the light has truly shown, by the true clock. */
  readonly history: { colour: Colour; from: number }[] = [{ colour: 'green', from: Date.now() }];
  clockOffByMs = 0;
  private readonly client;
  private readonly timer = setInterval(() => this.publishLight(), SPAT_EVERY_MS);

  constructor(
    brokerUrl: string,
    private readonly givesEndTimes: boolean,
  ) {
    this.client = connect(brokerUrl, { queueQoSZero: false });
    // The broker is killed on purpose, and the client reconnects by itself.
    this.client.on('error', () => {});
    this.client.on('connect', () =>
      this.client.publish('city/map', JSON.stringify(mapMessage(CROSSING)), { retain: true }),
    );
  }

  get colour() {
    return this.history.at(-1)!.colour;
  }

  changeLight() {
    this.history.push({ colour: this.colour === 'green' ? 'red' : 'green', from: Date.now() });
  }

  /** How long before `at` the light last showed `colour`. */
  wrongForMs(colour: string, at: number) {
    const soFar = this.history.filter(({ from }) => from <= at);
    const last = soFar.findLastIndex((entry) => entry.colour === colour);
    return last < 0 ? Infinity : at - (soFar[last + 1]?.from ?? at);
  }

  async stop() {
    clearInterval(this.timer);
    await this.client.endAsync(true);
  }

  private publishLight() {
    const { colour, from } = this.history.at(-1)!;
    const endsAt = this.givesEndTimes ? from + PROMISED_MS + this.clockOffByMs : undefined;
    const message = spatMessage(CROSSING, Date.now() + this.clockOffByMs, [
      group(1, colour, endsAt),
    ]);
    if (this.client.connected) this.client.publish('city/spat', JSON.stringify(message));
  }
}
