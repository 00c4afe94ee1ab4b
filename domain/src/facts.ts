export const YES_NO_FACTS = ['wifi', 'outlets', 'parking', 'sellsBeans', 'ownRoast', 'breakfast'] as const;
export type YesNoFact = (typeof YES_NO_FACTS)[number];

/** What can be known or unknown about a cafe. `hours` stands for the whole schedule. */
export const FACTS = [...YES_NO_FACTS, 'smoking', 'hours'] as const;
export type Fact = (typeof FACTS)[number];

export const SMOKING_POLICIES = ['allowed', 'separated', 'nonSmoking', 'unknown'] as const;

/** Who can vouch for a fact, strongest first. */
export const ORIGIN_RANKING = ['editor', 'members', 'stated', 'chain', 'inferred'] as const;

export const CAFE_KINDS = ['cafe', 'kissaten', 'roaster', 'specialty', 'beanShop', 'tea'] as const;
export type CafeKind = (typeof CAFE_KINDS)[number];
