/** Many short texts as one long one, which is far quicker to look through than each in turn. */
export class JoinedTexts<Item> {
  private readonly joined: string;
  private readonly ends: Uint32Array;

  /** No text may hold a line break. */
  constructor(
    private readonly items: readonly Item[],
    texts: string[],
  ) {
    this.joined = texts.join('\n');
    let end = 0;
    this.ends = Uint32Array.from(texts, ({ length }) => (end += length + 1));
  }

  /** The first `most` items whose text holds `part`. */
  holding(part: string, most: number): Item[] {
    const found: Item[] = [];
    let index = 0;
    let at = this.joined.indexOf(part);
    while (at >= 0 && found.length < most) {
      while (this.ends[index]! <= at) index++;
      found.push(this.items[index]!);
      at = this.joined.indexOf(part, this.ends[index]);
    }
    return found;
  }
}
