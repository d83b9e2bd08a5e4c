import type { SearchItem } from '../../../api/dictionary';

export type ResultSection = 'related' | 'hanViet' | 'sentencePart' | 'other';

export interface Result {
  item: SearchItem;
  /** Set on the first result of each section. The best matches have no heading. */
  heading?: ResultSection;
}

function getSection({ match: { type } }: SearchItem): ResultSection {
  return type === 'related' || type === 'hanViet' || type === 'sentencePart' ? type : 'other';
}

/** Groups ranked items by their kind of match. Sections are in the order of their best item. */
export function groupResults(items: SearchItem[]): Result[] {
  const bestMatches: Result[] = [];
  const sections = new Map<ResultSection, Result[]>();
  for (const item of items) {
    const section = getSection(item);
    const results =
      section === 'other' && sections.size === 0 ? bestMatches : sections.get(section);
    if (results) results.push({ item });
    else sections.set(section, [{ item, heading: section }]);
  }
  return [bestMatches, ...sections.values()].flat();
}
