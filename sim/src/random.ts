import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  between(low: number, high: number): number;
  /** Normally distributed round zero. */
  noise(deviation: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Without a jump, nearby seeds start with nearly the same numbers.
  generator.jump();
  const unit = () => uniformFloat64(generator);
  return {
    between: (low, high) => low + unit() * (high - low),
    noise: (deviation) =>
      deviation * Math.sqrt(-2 * Math.log(1 - unit())) * Math.cos(2 * Math.PI * unit()),
    pick: (items) => items[Math.floor(unit() * items.length)]!,
  };
}
