import { blankCafe } from '@cafe-finder/domain/blank-cafe';
import { FACTS, ORIGIN_RANKING, type Fact } from '@cafe-finder/domain/facts';
import { foldText } from '@cafe-finder/domain/japanese-text';
import type { Cafe, Origin } from '@cafe-finder/domain/schemas/cafe';
import { scheduleSchema } from '@cafe-finder/domain/schemas/hours';
import type { Chain } from '../clean/chain-list';
import { findChain } from '../clean/chains';
import { factsInName, kindInName } from '../clean/name-hints';
import { branchOf } from '../clean/names';
import type { Geography } from '../geography';
import type { SourceRecord } from '../source-record';

export interface DatedRecord {
  record: SourceRecord;
  generation: number;
}

type Claims = Partial<Cafe>;

const SCHEDULE_FIELDS = Object.keys(scheduleSchema.shape) as (keyof Cafe)[];
/** The operator's own file comes first. Mappers stand at the door, where a register looks the address up. */
const SOURCE_RANKING = ['own', 'osm', 'permits'];

const byTrust = (a: DatedRecord, b: DatedRecord) =>
  SOURCE_RANKING.indexOf(a.record.sourceId) - SOURCE_RANKING.indexOf(b.record.sourceId) ||
  b.generation - a.generation ||
  (b.record.cafe.updatedAt ?? '').localeCompare(a.record.cafe.updatedAt ?? '') ||
  (a.record.key < b.record.key ? -1 : 1);

const byStrength = (a: Origin, b: Origin) =>
  ORIGIN_RANKING.indexOf(a.by) - ORIGIN_RANKING.indexOf(b.by) || (b.date ?? '').localeCompare(a.date ?? '');

const isKnown = (claims: Claims, fact: Fact) =>
  fact === 'hours' ? Boolean(claims.hours?.length) : (claims[fact] ?? 'unknown') !== 'unknown';

function chainClaims(chain: Chain): Claims[] {
  return Object.entries(chain.typical ?? {}).map(([fact, { value, year }]) => ({
    [fact]: value,
    origins: { [fact]: { by: 'chain', date: year } },
  }));
}

const nameClaims = (name: string): Claims[] =>
  factsInName(name).map((fact) => ({ [fact]: true, origins: { [fact]: { by: 'inferred', date: null } } }));

/** Each fact from its strongest origin, and the newest among equals. */
function settleFacts(all: Claims[]): Claims {
  const facts: Claims = {};
  const origins: Cafe['origins'] = {};
  for (const fact of FACTS) {
    const originIn = (claims: Claims): Origin => claims.origins?.[fact] ?? { by: 'stated', date: null };
    const [winner] = all
      .filter((claims) => isKnown(claims, fact))
      .sort((a, b) => byStrength(originIn(a), originIn(b)));
    if (winner) origins[fact] = originIn(winner);
    // Hours that could not be read still leave their note.
    const giver =
      winner ??
      (fact === 'hours'
        ? all.find((claims) => claims.holidayNote || claims.regularHolidays?.length)
        : undefined);
    for (const field of fact === 'hours' ? SCHEDULE_FIELDS : [fact]) {
      if (giver?.[field] !== undefined) Object.assign(facts, { [field]: giver[field] });
    }
  }
  return { ...facts, origins };
}

/** How many characters a name may add to another before it is an owner's or a building's name as well. */
const FULLER_BY = 8;

/** The name with a branch; else the first, or a slightly fuller form of it such as 喫茶 セーヌ for セーヌ. */
function fullestName<Named extends { name: string; branch?: string }>(named: Named[]): Named {
  const plain = foldText(named[0]!.name);
  const isFuller = (name: string) =>
    name !== plain && name.includes(plain) && name.length <= plain.length + FULLER_BY;
  return (
    named.find(({ branch }) => branch) ?? named.find(({ name }) => isFuller(foldText(name))) ?? named[0]!
  );
}

/** Closed when a source says so, unless that source also has the cafe open in an edition as new. */
const isClosed = (members: DatedRecord[]) =>
  members.some(
    (closed) =>
      closed.record.cafe.status === 'closed' &&
      !members.some(
        ({ record, generation }) =>
          record.sourceId === closed.record.sourceId &&
          record.cafe.status !== 'closed' &&
          generation > closed.generation,
      ),
  );

/** One cafe from all that its sources say. The result does not depend on the order of `members`. */
export function composeCafe(id: string, members: DatedRecord[], geography: Geography): Cafe {
  const records = members.toSorted(byTrust).map(({ record }) => record);
  const sources = records.map(({ cafe }) => cafe);
  const first = <Field extends keyof Cafe>(field: Field) => sources.find((cafe) => cafe[field])?.[field];
  const own = records[0]!.sourceId === 'own' ? sources[0] : undefined;

  const { lat, lng, positionRough, prefectureCode } =
    own ?? sources.find((cafe) => !cafe.positionRough) ?? sources[0]!;
  const place = geography.place({ lat, lng });
  const named = sources.map((cafe) => {
    const member = findChain(cafe.name, prefectureCode);
    return {
      ...cafe,
      chain: member?.chain,
      branch: cafe.branch ?? (member ? member.branch : branchOf(cafe.name)),
    };
  });
  const { name, nameKana, branch, chain } = own ? named[0]! : fullestName(named);
  const names = own ? '' : sources.map((cafe) => cafe.name).join(' / ');
  const mayHaveNoSeats = own
    ? own.mayHaveNoSeats
    : chain?.kind === 'beanShop' || (!chain && sources.every((cafe) => cafe.mayHaveNoSeats));
  const facts = settleFacts([...sources, ...(chain ? chainClaims(chain) : nameClaims(names))]);
  const guessedKind = chain ? chain.kind : mayHaveNoSeats && facts.ownRoast ? 'roaster' : kindInName(names);
  const addressed = own?.address
    ? own
    : (sources.findLast((cafe) => cafe.address && !cafe.positionRough) ??
      sources.find((cafe) => cafe.address));

  return blankCafe({
    id,
    name,
    nameKana: nameKana || first('nameKana') || '',
    nameEn: first('nameEn'),
    branch,
    floor: addressed?.floor ?? first('floor'),
    kind: own?.kind ?? chain?.kind ?? first('kind') ?? guessedKind ?? 'cafe',
    chainId: own?.chainId ?? chain?.id,
    mayHaveNoSeats: mayHaveNoSeats || undefined,
    prefectureCode: addressed?.prefectureCode ?? prefectureCode,
    municipality: own?.municipality ?? place?.municipality ?? first('municipality'),
    address: addressed?.address ?? place?.nearestTown ?? '',
    addressApproximate: addressed ? addressed.addressApproximate : place?.nearestTown ? true : undefined,
    lat,
    lng,
    positionRough,
    station: own?.station ?? (positionRough ? undefined : place?.station),
    ...facts,
    tags: own?.tags ?? [],
    photoUrls: own?.photoUrls ?? [],
    source: own?.source ?? 'public',
    updatedAt:
      sources
        .map((cafe) => cafe.updatedAt)
        .filter(Boolean)
        .sort()
        .at(-1) ?? null,
    status: isClosed(members) ? 'closed' : (own?.status ?? 'active'),
  });
}
