import { XMLParser } from 'fast-xml-parser';
import { normalizeToneStyle } from '../language/vietnameseText.js';
import type { KanjiSummary } from '../schemas.js';
import { readGzipText } from './readGzipText.js';

interface KanjidicCharacter {
  literal: string;
  misc: { stroke_count: string[] };
  reading_meaning?: {
    rmgroup?: {
      reading?: { text: string; r_type: string }[];
      /** An English meaning has no language attribute, so it is parsed as a string. */
      meaning?: (string | object)[];
    };
  };
}

const MAX_ENGLISH_MEANINGS = 4;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  textNodeName: 'text',
  parseTagValue: false,
  stopNodes: ['..codepoint', '..radical', '..dic_number', '..query_code'],
  isArray: (name) => ['character', 'stroke_count', 'reading', 'meaning'].includes(name),
});

function toKanjiSummary({ literal, misc, reading_meaning }: KanjidicCharacter): KanjiSummary {
  const { reading = [], meaning = [] } = reading_meaning?.rmgroup ?? {};
  const getReadings = (type: string) =>
    reading.filter(({ r_type }) => r_type === type).map(({ text }) => text);
  return {
    character: literal,
    hanViet: getReadings('vietnam').map((text) => normalizeToneStyle(text.toLowerCase())),
    meaning: meaning
      .filter((text) => typeof text === 'string')
      .slice(0, MAX_ENGLISH_MEANINGS)
      .join('; '),
    untranslated: true,
    onReadings: getReadings('ja_on'),
    kunReadings: getReadings('ja_kun'),
    strokeCount: Number(misc.stroke_count[0]),
  };
}

export function readKanjidic(path: string): Map<string, KanjiSummary> {
  const document: { kanjidic2: { character: KanjidicCharacter[] } } = parser.parse(
    readGzipText(path),
  );
  return new Map(
    document.kanjidic2.character.map((kanji) => [kanji.literal, toKanjiSummary(kanji)]),
  );
}
