import { createHash } from 'node:crypto';

/** Chance that a seed repeats. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  below(limit: number) {
    const hash = createHash('sha256').update(`${this.seed} ${this.rolls++}`);
    return hash.digest().readUIntBE(0, 6) % limit;
  }

  oneIn(odds: number) {
    return this.below(odds) === 0;
  }

  pick<Choice>(choices: readonly Choice[]) {
    return choices[this.below(choices.length)];
  }

  /** Deals every card before any comes again, so that a short run meets them all. */
  deck<Card>(cards: readonly Card[]) {
    const left: Card[] = [];
    return () => {
      if (left.length === 0) left.push(...cards);
      return left.splice(this.below(left.length), 1)[0];
    };
  }
}
