/** Repeatable chance: the same seed gives the same throws on every machine. */
export function makeDice(seed: number) {
  let state = seed >>> 0;

  /** From 0 up to 1. A counter, scrambled with MurmurHash3's finaliser. */
  function fraction(): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));

  return {
    fraction,
    between,
    chance: (share: number) => fraction() < share,
    pick: <T>(choices: readonly T[]): T => choices[between(0, choices.length - 1)]!,
    /** Gives a function that picks from the choices in proportion to their weights. */
    weighted<T>(choices: readonly T[], weightOf: (choice: T) => number): () => T {
      const bag = choices.flatMap((choice) => Array<T>(weightOf(choice)).fill(choice));
      return () => bag[between(0, bag.length - 1)]!;
    },
  };
}

export type Dice = ReturnType<typeof makeDice>;
