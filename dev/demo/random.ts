import {uniformFloat64} from 'pure-rand/distribution/uniformFloat64';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike until the generator has moved far on.
  generator.jump();
  return {
    chance: probability => uniformFloat64(generator) < probability,
    pick: items => items[Math.floor(uniformFloat64(generator) * items.length)],
  };
}
