import { foldText } from '@cafe-finder/domain/japanese-text';
import type { Cafe } from '@cafe-finder/domain/schemas/cafe';

/** Whether a cafe's name holds every word of a search. */
export function nameMatcher(q: string): (cafe: Cafe) => boolean {
  const words = q.split(/\s+/).map(foldText);
  return (cafe) => {
    const names = foldText(`${cafe.name}${cafe.nameKana}${cafe.nameEn ?? ''}`);
    return words.every((word) => names.includes(word));
  };
}
