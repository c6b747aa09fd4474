import { createHash } from 'node:crypto';

/** Random choices that a seed repeats exactly. */
export class Dice {
  private state: number;

  constructor(seed: number) {
    this.state = createHash('sha1').update(String(seed)).digest().readUInt32BE() || 1;
  }

  /** From 0 up to 1, by a 32-bit xorshift. */
  next = () => {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return (this.state >>> 0) / 2 ** 32;
  };

  below = (limit: number) => (this.next() * limit) | 0;

  chance = (probability: number) => this.next() < probability;

  pick = <Item>(items: readonly Item[]): Item => items[this.below(items.length)];

  id = () => this.below(2 ** 30).toString(36) + this.below(2 ** 30).toString(36);

  shuffled<Item>(items: readonly Item[]): Item[] {
    const left = [...items];
    return items.map(() => left.splice(this.below(left.length), 1)[0]);
  }
}
