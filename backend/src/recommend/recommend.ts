import { MOOD_SECTIONS, type ListId, type Mood } from '@cafe-finder/domain/recommendations';
import type {
  Recommendations,
  RecommendationsQuery,
  RecommendedSection,
  SectionPage,
  SectionQuery,
} from '@cafe-finder/domain/schemas/recommendations';
import type { Context } from '../context';
import { badInput } from '../errors';
import { Outing } from './outing';
import { pickOfTheDay } from './pick';
import { FEW_CAFES, rank, toCard } from './rank';
import type { Section } from './section';
import { SECTIONS, themesAt } from './sections';
import { unconfirmedOf } from './sections/unconfirmed';
import type { Taste } from './taste';
import { planWalk } from './walk';

type Sources = Pick<Context, 'catalogue' | 'now'>;

const CARDS = 6;
/** How many of the nearest cafes a search hands to the ranking: for the page, a mood and "See all". */
const PAGE_DEPTH = 16;
const MOOD_DEPTH = 40;
const FULL_DEPTH = 500;

function outingOf(
  { catalogue, now }: Sources,
  query: RecommendationsQuery | SectionQuery,
  taste: Taste,
): Outing {
  const { lat, lng, at, heading } = query;
  return new Outing(catalogue.tree, { lat, lng }, at ? Date.parse(at) : now(), taste, heading);
}

/** The page as it fills, with each cafe on it once. */
class Page {
  readonly sections: RecommendedSection[] = [];
  readonly taken = new Set<string>();
  radiusM: number;

  constructor(private readonly outing: Outing) {
    this.radiusM = outing.radiusM;
  }

  /** Returns how many cafes the section shows. An empty one is left out. */
  add(section: RecommendedSection): number {
    for (const { id } of section.cafes) this.taken.add(id);
    if (section.cafes.length > 0) this.sections.push(section);
    this.radiusM = Math.max(this.radiusM, section.radiusM);
    return section.cafes.length;
  }

  fill(section: Section, depth = PAGE_DEPTH): number {
    const { radiusM, cafes } = rank(section, this.outing, depth, this.taken);
    const cards = cafes.slice(0, CARDS).map((cafe) => toCard(cafe, section, this.outing));
    return this.add({ id: section.id, radiusM, cafes: cards });
  }
}

/** Returns how far it looked for confirmed cafes. */
function answerMood(page: Page, mood: Mood, outing: Outing): number {
  const id = MOOD_SECTIONS[mood];
  if (id === 'hopping') {
    page.add(planWalk(outing));
    return page.radiusM;
  }
  const shown = page.fill(SECTIONS[id], MOOD_DEPTH);
  const { radiusM } = page;
  if (shown < CARDS) page.fill(unconfirmedOf(SECTIONS[id]), MOOD_DEPTH);
  return radiusM;
}

export function recommend(sources: Sources, query: RecommendationsQuery, taste: Taste = {}): Recommendations {
  const { mood, seed } = query;
  const outing = outingOf(sources, query, taste);
  const page = new Page(outing);
  const moodRadiusM = mood ? answerMood(page, mood, outing) : null;

  const { pick, pickChoices } = pickOfTheDay(outing, seed, page.taken);
  if (pick) page.taken.add(pick.id);

  if (page.fill(SECTIONS.openNow) < FEW_CAFES) page.fill(SECTIONS.nearest);
  for (const theme of themesAt(outing.atMs)) if (!mood || theme.id !== MOOD_SECTIONS[mood]) page.fill(theme);
  return {
    mood: mood ?? null,
    moodRadiusM,
    radiusM: page.radiusM,
    sections: page.sections,
    pick,
    pickChoices,
  };
}

function sectionNamed(id: ListId, mood: Mood | undefined): Section {
  if (id !== 'unconfirmed') return SECTIONS[id];
  if (!mood || mood === 'hopping') throw badInput('mood', 'Expected a mood other than hopping');
  return unconfirmedOf(SECTIONS[MOOD_SECTIONS[mood]]);
}

export function sectionPage(
  sources: Sources,
  id: ListId,
  query: SectionQuery,
  taste: Taste = {},
): SectionPage {
  const section = sectionNamed(id, query.mood);
  const outing = outingOf(sources, query, taste);
  const { radiusM, cafes } = rank(section, outing, FULL_DEPTH);
  const end = query.cursor + query.limit;
  return {
    id,
    radiusM,
    cafes: cafes.slice(query.cursor, end).map((cafe) => toCard(cafe, section, outing)),
    nextCursor: end < cafes.length ? String(end) : null,
  };
}
