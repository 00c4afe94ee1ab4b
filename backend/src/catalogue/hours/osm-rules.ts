import OpeningHours, { type argument_hash, type nominatim_object } from 'opening_hours';

/** A rule in the library's canonical spelling, by kind of selector: weekday, time, month, state and so on. */
export interface OsmRule {
  selectors: Partial<Record<string, string>>;
  /** It follows a comma, so it adds to the earlier rules. */
  adds: boolean;
}

type Selector = [[from: number, to: number, kind: string], text: string];
type Internals = [rules: Selector[][], tokens: [tokens: unknown[], fallback: boolean][]];

const JAPAN = { address: { country_code: 'jp' } } as nominatim_object;
const GUESSES = ['ambiguous_word', 'interpreted_as_year', 'period_one', 'period_one_year_plus'];

export const parseOpeningHours = (text: string) => new OpeningHours(text, JAPAN);

/** The rules of a text. Null when the library refuses it or has to guess. */
export function osmRules(text: string): OsmRule[] | null {
  try {
    const parsed = parseOpeningHours(text);
    if (parsed.getStructuredWarnings().some(({ type }) => GUESSES.includes(type))) return null;
    const canonical = parsed.prettifyValue();
    const [rules] = parsed.prettifyValue({
      get_internals: true,
    } as Partial<argument_hash>) as unknown as Internals;
    let position = 0;
    return rules
      .filter((rule) => rule.length > 0)
      .map((rule) => {
        const spelled = rule.map(([, selector]) => selector).join(' ');
        const start = canonical.indexOf(spelled, position);
        const separator = canonical.slice(position, start).trim();
        position = start + spelled.length;
        const selectors: OsmRule['selectors'] = separator === '||' ? { fallback: separator } : {};
        for (const [[, , kind], selector] of rule)
          selectors[kind in selectors ? 'repeated' : kind] = selector;
        return { selectors, adds: separator === ',' };
      });
  } catch {
    return null;
  }
}
