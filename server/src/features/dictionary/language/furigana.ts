import { convertKatakanaToHiragana } from '../../../text/convertKatakanaToHiragana.js';

export interface FuriganaSegment {
  text: string;
  /** Null where `text` is kana. */
  reading: string | null;
}

/** Returns KANJIDIC's on and kun readings of a kanji, such as ベン and た.べる. */
export type GetKanjiReadings = (character: string) => string[];

export function createReadingGetter(
  kanjiByCharacter: Map<string, { onReadings: string[]; kunReadings: string[] }>,
): GetKanjiReadings {
  return (character) => {
    const kanji = kanjiByCharacter.get(character);
    return kanji ? [...kanji.onReadings, ...kanji.kunReadings] : [];
  };
}

const KANA_RUN_PATTERN = /([ぁ-ゖァ-ヴー・、]+)/;
const GODAN_STEMS = new Map(
  ['うい', 'くき', 'ぐぎ', 'すし', 'つち', 'ぶび', 'むみ', 'るり'].map((pair) => [
    pair[0],
    pair[1],
  ]),
);

const stripVoicing = (kana: string) => kana.normalize('NFD').replace(/[\u3099\u309a]/g, '');

/** Lists how a KANJIDIC reading can sound inside a word, ignoring voicing. */
function listSoundVariants(kanjidicReading: string): string[] {
  const [stem = '', okurigana = ''] = convertKatakanaToHiragana(kanjidicReading)
    .replaceAll('-', '')
    .split('.');
  const nounStem = stem + okurigana.slice(0, -1);
  return [
    stem,
    stem.replace(/(?<=.)[つちくき]$/, 'っ'),
    stem + okurigana,
    nounStem,
    nounStem + (GODAN_STEMS.get(okurigana.at(-1)) ?? ''),
  ].filter((variant) => variant !== '');
}

function splitKanjiRun(
  [character, ...remainingCharacters]: string[],
  reading: string,
  getReadings: GetKanjiReadings,
  previousCharacter = '',
): FuriganaSegment[] | undefined {
  if (character === undefined) return reading === '' ? [] : undefined;
  const kanji = character === '々' ? previousCharacter : character;
  for (const variant of getReadings(kanji).flatMap(listSoundVariants)) {
    const head = reading.slice(0, variant.length);
    if (stripVoicing(head) !== stripVoicing(variant)) continue;
    const tail = splitKanjiRun(remainingCharacters, reading.slice(head.length), getReadings, kanji);
    if (tail) return [{ text: character, reading: head }, ...tail];
  }
  return undefined;
}

function alignRuns(
  [run, ...remainingRuns]: string[],
  reading: string,
): FuriganaSegment[] | undefined {
  if (run === undefined) return reading === '' ? [] : undefined;
  if (KANA_RUN_PATTERN.test(run)) {
    const head = reading.slice(0, run.length);
    if (convertKatakanaToHiragana(head) !== convertKatakanaToHiragana(run)) return undefined;
    const tail = alignRuns(remainingRuns, reading.slice(run.length));
    return tail && [{ text: run, reading: null }, ...tail];
  }
  for (let length = 1; length <= reading.length; length += 1) {
    const tail = alignRuns(remainingRuns, reading.slice(length));
    if (tail) return [{ text: run, reading: reading.slice(0, length) }, ...tail];
  }
  return undefined;
}

/** Distributes `reading` over `word`: by kanji where their readings add up, else by run (大人). */
export function alignFurigana(
  word: string,
  reading: string,
  getReadings: GetKanjiReadings,
): FuriganaSegment[] {
  if (word === reading) return [{ text: word, reading: null }];
  const runs = word.split(KANA_RUN_PATTERN).filter((run) => run !== '');
  const segments = alignRuns(runs, reading) ?? [{ text: word, reading }];
  return segments.flatMap((segment) => {
    if (segment.reading === null || segment.text.length === 1) return segment;
    return splitKanjiRun(Array.from(segment.text), segment.reading, getReadings) ?? segment;
  });
}
