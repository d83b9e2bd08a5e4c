import type { Schemas } from '../../../api/types';

/** Leaves out the transitivity of a する noun, which differs from sense to sense. */
export function listPartsOfSpeech(sense: Schemas['DictionarySense'] | undefined) {
  const names = sense?.partsOfSpeech ?? [];
  return names.includes('suruVerb')
    ? names.filter((name) => name !== 'transitive' && name !== 'intransitive')
    : names;
}
