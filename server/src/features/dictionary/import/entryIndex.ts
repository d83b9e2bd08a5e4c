import { isCommonEntry, type Entry, type Sense } from '../entry.js';
import type { EdictForm } from '../sources/edict.js';

interface FormName {
  word: string;
  reading: string;
}

/** How a data row names a sense. Without `sense`, it names sense 1. */
export interface SenseName extends FormName {
  sense?: string;
  english: string;
}

export interface ResolvedSense {
  entry: Entry;
  form: EdictForm;
  sense: Sense;
}

export const getFormKey = ({ word, reading }: FormName) => `${word}\t${reading}`;

export function groupByForm<Item extends { forms: FormName[] }>(items: Item[]) {
  const itemsByForm = new Map<string, Item[]>();
  for (const item of items) {
    for (const formKey of item.forms.map(getFormKey)) {
      itemsByForm.set(formKey, [...(itemsByForm.get(formKey) ?? []), item]);
    }
  }
  return itemsByForm;
}

/** Finds the sense whose form, number and first gloss all match; a common entry wins a tie. */
export function resolveSense(
  entriesByForm: Map<string, Entry[]>,
  name: SenseName,
): ResolvedSense | undefined {
  const formKey = getFormKey(name);
  const matches = (entriesByForm.get(formKey) ?? []).flatMap((entry) => {
    const sense = entry.senses[Number(name.sense ?? 1) - 1];
    const form = entry.forms.find((form) => getFormKey(form) === formKey);
    return form && sense?.glosses[0] === name.english ? { entry, form, sense } : [];
  });
  return matches.find(({ entry }) => isCommonEntry(entry)) ?? matches[0];
}
