import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';
import { readCafesSince } from '../database/cafe-rows';
import type { Database } from '../database/open';
import { Branch, toListing, type Listing } from './cafe-tree';

export type CatalogueKind = 'real' | 'sample';

const ROWS_PER_TURN = 1000;
/** Up to this many changes are patched into the tree; more are quicker to index afresh. */
const PATCH_LIMIT = 50;

/** The database's cafes in memory. A changed cafe is a new object, so caches may key on identity. */
export class Catalogue {
  /** The cafes that searches list: those with status `active`. */
  tree = new Branch([]);
  /** Rises whenever what is listed has changed. */
  version = 0;
  private readonly byId = new Map<string, Cafe>();
  private revision = 0;
  private unpublished: Cafe[] = [];

  constructor(
    private readonly db: Database,
    readonly kind: CatalogueKind,
  ) {
    this.refresh();
  }

  /** An active or closed cafe. Editors' drafts are not to be had here. */
  find(id: string): Cafe | undefined {
    return this.byId.get(id);
  }

  /** Takes in every write so far, at once. */
  refresh(): void {
    while (this.readMore());
    this.publish();
  }

  /** As `refresh`, for another process's import: searches keep being answered while it reads. */
  async catchUp(): Promise<void> {
    while (this.readMore()) await nextTurn();
    this.publish();
  }

  private readMore(): boolean {
    const { cafes, revision } = readCafesSince(this.db, this.revision, ROWS_PER_TURN);
    this.revision = revision;
    this.unpublished.push(...cafes);
    return cafes.length === ROWS_PER_TURN;
  }

  private publish(): void {
    const changed = this.unpublished;
    if (changed.length === 0) return;
    this.unpublished = [];
    let patched = changed.length <= PATCH_LIMIT;
    for (const cafe of changed) {
      patched &&= this.patch(cafe);
      if (cafe.status === 'pending') this.byId.delete(cafe.id);
      else this.byId.set(cafe.id, cafe);
    }
    if (!patched) this.reindex();
    this.version++;
  }

  private patch(cafe: Cafe): boolean {
    const before = this.byId.get(cafe.id);
    const position = this.tree.listings.findIndex((listing) => listing.cafe === before);
    if (position < 0 || cafe.status !== 'active') return false;
    this.tree.listings[position] = toListing(cafe);
    this.tree.widenFor(position);
    return true;
  }

  private reindex(): void {
    const listings: Listing[] = [];
    for (const cafe of this.byId.values()) if (cafe.status === 'active') listings.push(toListing(cafe));
    this.tree = new Branch(listings);
  }
}
