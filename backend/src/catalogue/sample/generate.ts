import { blankCafe } from '@cafe-finder/domain/blank-cafe';
import { CAFE_KINDS, FACTS, YES_NO_FACTS, type CafeKind, type YesNoFact } from '@cafe-finder/domain/facts';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import type { Cafe, Origin } from '@cafe-finder/domain/schemas/cafe';
import { SAMPLE_CHAINS, type SampleChain } from './chains';
import { makeDice, type Dice } from './dice';
import { inventName } from './names';
import { siteChooser, type Site } from './positions';
import { inventSchedule, weekOf } from './schedules';

const KIND_WEIGHTS: Record<CafeKind, number> = {
  cafe: 10,
  kissaten: 5,
  roaster: 2,
  specialty: 2,
  beanShop: 1,
  tea: 1,
};

/** How often each fact is true where it is known. */
const USUAL_SHARES: Record<YesNoFact, number> = {
  wifi: 0.55,
  outlets: 0.4,
  parking: 0.65,
  sellsBeans: 0.3,
  ownRoast: 0.15,
  breakfast: 0.35,
};
const KIND_SHARES: Partial<Record<CafeKind, Partial<typeof USUAL_SHARES>>> = {
  kissaten: { wifi: 0.2, outlets: 0.15, breakfast: 0.8 },
  specialty: { sellsBeans: 0.85, ownRoast: 0.5 },
  tea: { sellsBeans: 0, ownRoast: 0 },
};
const IMPLIED_BY_KIND: Partial<Record<CafeKind, Partial<Cafe>>> = {
  roaster: { ownRoast: true, sellsBeans: true },
  beanShop: { sellsBeans: true },
};
const BRANCH_PLACES = ['駅前', '本町', '中央', '東', '西', '南', '北', '公園前', '大通り', '市場前'];

/** Sets facts on a cafe with their origin. */
function vouch(cafe: Cafe, facts: Partial<Cafe>, origin: Origin): void {
  Object.assign(cafe, facts);
  for (const fact of FACTS) {
    if (fact in facts) cafe.origins[fact] = origin;
  }
}

/** What a cafe says of itself. About a quarter stays unknown, as the app has to cope with that. */
function inventFacts({ kind, hours }: Cafe, { dense }: Site, dice: Dice): Partial<Cafe> {
  const shares = { ...USUAL_SHARES, ...KIND_SHARES[kind], ...(dense && { parking: 0.1 }) };
  const facts: Partial<Cafe> = {};
  for (const fact of YES_NO_FACTS) if (dice.chance(0.75)) facts[fact] = dice.chance(shares[fact]);
  if (facts.breakfast && hours[0] && hours[0].open > '10:00') facts.breakfast = false;
  if (dice.chance(0.8)) {
    const smokers = dice.chance(kind === 'kissaten' ? 0.6 : 0.12);
    facts.smoking = smokers ? dice.pick(['allowed', 'separated'] as const) : 'nonSmoking';
  }
  return facts;
}

function branchOf({ id, kind, wording: [name, nameKana, nameEn] }: SampleChain, { place }: Site, dice: Dice) {
  const branch = `${place.name.replace(/[市区町村]$/, '')}${dice.pick(BRANCH_PLACES)}店`;
  return { name: `${name} ${branch}`, nameKana, nameEn, branch, kind, chainId: id };
}

/** Fictional cafes around real municipalities. The same seed always gives the same catalogue. */
export function generateSampleCafes(seed = 1, count = 36_000): Cafe[] {
  const dice = makeDice(seed);
  const siteOf = siteChooser(dice);
  const anyKind = dice.weighted(CAFE_KINDS, (kind) => KIND_WEIGHTS[kind]);
  const anyChain = dice.weighted(SAMPLE_CHAINS, ({ weight }) => weight);

  return Array.from({ length: count }, (_, nth) => {
    const site = siteOf(nth);
    const { prefectureCode, name: municipality } = site.place;
    const chain = dice.chance(site.dense ? 0.22 : 0.1) ? anyChain() : undefined;
    const kind = chain?.kind ?? anyKind();
    const updatedAt = new Date(Date.UTC(2026, 0, dice.between(1, 270))).toISOString();
    const date = updatedAt.slice(0, 10);
    const cafe = blankCafe({
      id: `sample-${nth + 1}`,
      ...(chain ? branchOf(chain, site, dice) : { ...inventName(kind, dice), kind }),
      prefectureCode,
      municipality,
      address: `${PREFECTURES[prefectureCode - 1]!.name}${municipality}見本町${dice.between(1, 6)}-${dice.between(1, 30)}`,
      ...(site.dense && dice.chance(0.25) && { floor: dice.pick(['B1F', '2F', '2F', '3F']) }),
      ...(kind === 'beanShop' && { mayHaveNoSeats: true }),
      lat: site.lat,
      lng: site.lng,
      updatedAt,
    });

    const stated: Origin = { by: 'stated', date };
    if (chain) {
      vouch(cafe, weekOf([chain.day]), stated);
      vouch(cafe, chain.policy, { by: 'chain', date });
    } else {
      if (dice.chance(0.88)) vouch(cafe, inventSchedule(kind, dice), stated);
      vouch(cafe, inventFacts(cafe, site, dice), stated);
      vouch(cafe, IMPLIED_BY_KIND[kind] ?? {}, { by: 'inferred', date });
    }
    return cafe;
  });
}
