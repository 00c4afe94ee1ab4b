import { foldText } from '@cafe-finder/domain/japanese-text';
import { PREFECTURES } from '@cafe-finder/domain/prefectures';
import { soundKey } from '@cafe-finder/domain/romanise';
import type { Area } from '@cafe-finder/domain/schemas/area';
import type { AreaTable } from './area-table';
import type { Entry } from './landmarks';
import { inside, municipalityId } from './municipalities';
import { placeKey, townKey } from './place-keys';
import type { Town } from './towns';

interface Match {
  area: Area;
  score: number;
}

const WHOLE_NAME = 40;
const AS_SPELLED = 3;
/** し sounds like しい, but is far more often the start of something else. */
const ONLY_BY_SOUND = -WHOLE_NAME;
const INSIDE_A_NAME = -20;
const MOST_WORDS = 4;
const PHONETIC = /^[a-zぁ-ゖー]+$/;

const fit = (typed: string, key: string) =>
  key === typed ? WHOLE_NAME : -Math.min(4, key.length - typed.length);

const scored = (entries: Entry[], typed: string, bonus = 0): Match[] =>
  entries.map(({ key, area, weight }) => ({ area, score: weight + bonus + fit(typed, key) }));

function townMatches({ municipalities }: AreaTable, towns: Town[], score: (town: Town) => number): Match[] {
  return towns.flatMap((town) => {
    // A ward that has since been redrawn is shown as its city.
    const home =
      municipalities.get(town.municipality) ??
      municipalities.get(town.municipality.replace(/(?<=市).+区$/, ''));
    if (!home) return [];
    const { name, latin, lat, lng } = town;
    const area: Area = { name, nameLatin: latin, kind: 'town', ...inside(home), lat, lng, precision: 'town' };
    return { area, score: score(town) };
  });
}

function byName(table: AreaTable, text: string): Match[] {
  const key = placeKey(
    text
      .replace(/(?<=\S)[\s-]+(st|sta\.?|stat|stati|statio|station)$/i, 'eki')
      .replace(/(?<=\S)[\s-]+ward$/i, 'ku'),
  );
  if (!key) return [];
  const { landmarks, towns } = table;
  const sound = PHONETIC.test(key) ? soundKey(key) : '';
  const kana = /[^a-z]/.test(key);
  const matches = [
    ...(kana ? scored(landmarks.startingWith(key), key, AS_SPELLED) : []),
    ...(kana ? townMatches(table, towns.startingWith(key), (town) => fit(key, town.key)) : []),
    ...(sound ? scored(landmarks.startingWith(sound), sound, key.length === 1 ? ONLY_BY_SOUND : 0) : []),
    ...(sound ? townMatches(table, towns.soundingLike(sound), (town) => fit(sound, town.sound!)) : []),
  ];
  const part = sound || key;
  if (matches.length > 3 || part.length < (sound ? 6 : 2)) return matches;
  return [...matches, ...scored(landmarks.containing(part), part, INSIDE_A_NAME)];
}

/** 東京都渋谷区神宮前1-2-3, with or without its prefecture, town and numbers. */
function byAddress(table: AreaTable, text: string): Match[] {
  const written = text.normalize('NFKC').replace(/^〒?\s*\d{3}-?\d{4}|\s/g, '');
  const named = PREFECTURES.find(({ name }) => written.startsWith(name));
  const address = written.slice(named?.name.length);
  const matches: Match[] = [];
  for (const { index } of [...address.matchAll(/[市区町村]/g)].slice(0, MOST_WORDS)) {
    const name = address.slice(0, index + 1);
    const rest = townKey(address.slice(index + 1));
    for (const { code } of named ? [named] : PREFECTURES) {
      const home = table.municipalities.get(municipalityId(code, name));
      if (!home) continue;
      matches.push({ area: home.area, score: rest ? INSIDE_A_NAME + index : WHOLE_NAME });
      if (!rest) continue;
      const { towns } = table;
      const begun = home.hasWards ? towns.namedInCity(home.id, rest) : towns.startingWithIn(home.id, rest);
      matches.push(...townMatches(table, begun, (town) => fit(rest, town.key)));
      const leading = begun.length === 0 && towns.leading(home.id, rest);
      if (leading) matches.push(...townMatches(table, [leading], () => WHOLE_NAME));
    }
  }
  if (matches.length > 0 || !named) return matches;
  return byName(table, address).filter(({ area }) => area.prefectureCode === named.code);
}

/** "府中 広島" or "Shibuya, Tokyo": one word is the place, and the others say where it is. */
function byNameAndRegion(table: AreaTable, text: string): Match[] {
  const words = text.split(/[\s,、]+/).filter(Boolean);
  if (words.length < 2 || words.length > MOST_WORDS) return [];
  const sounds = new Map<string | null, string>();
  const soundOf = (latin: string | null) =>
    sounds.get(latin) ?? sounds.set(latin, soundKey(foldText(latin ?? ''))).get(latin)!;
  return words.flatMap((word, at) => {
    const regions = words.filter((_other, index) => index !== at);
    return byName(table, word).filter(
      ({ area, score }) =>
        (score >= WHOLE_NAME || word.length > 2) &&
        regions.every(
          (region) => area.within.includes(region) || soundOf(area.withinLatin).includes(soundOf(region)),
        ),
    );
  });
}

/** Every place that the text may mean, scored by how well its name fits. A place may come more than once. */
export function matchNames(table: AreaTable, text: string): Match[] {
  const named = byName(table, text);
  const whole = named.some(({ score }) => score >= WHOLE_NAME);
  return whole ? named : [...named, ...byAddress(table, text), ...byNameAndRegion(table, text)];
}
