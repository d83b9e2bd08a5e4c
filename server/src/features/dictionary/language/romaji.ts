import { toHiragana, toRomaji } from 'wanakana';
import { convertKatakanaToHiragana } from '../../../text/convertKatakanaToHiragana.js';
import type { FuriganaSegment } from './furigana.js';

const VOWELS = ['a', 'i', 'u', 'e', 'o'];
const PARTICLE_SPELLINGS: Record<string, string> = { wa: 'ha', o: 'wo', e: 'he' };

const isHiragana = (text: string) => /^[ぁ-ゖー]+$/.test(text);

/** Rewrites Hepburn and Kunrei conventions (ō, ô, shimbun, the particle wa) as keyboard romaji. */
function toKeyboardRomaji(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/o[\u0304\u0302]/g, 'ou')
    .replace(/([aiue])[\u0304\u0302]/g, '$1$1')
    .replace(/m(?=[bpm])/g, 'n')
    .replaceAll('tch', 'cch')
    .replace(/(?<= )(?:wa|o|e)(?= )/g, (particle) => PARTICLE_SPELLINGS[particle] ?? particle)
    .replace(/n[’ -](?=[aiueoy])/g, "n'")
    .replace(/[\s.,!?]/g, '');
}

/** Lists the hiragana that `text` may stand for, the likeliest first; empty if it is not romaji. */
export function parseRomaji(text: string): string[] {
  const romaji = toKeyboardRomaji(text);
  if (!/^[a-z'-]+$/.test(romaji)) return [];
  const spellings = new Set([
    romaji,
    romaji.replace(/nn/g, "n'"), // konnnichiha, as typed on a keyboard
    romaji.replace(/(?<=[aiueo])n(?=[aiueoy])/, "n'"), // kinen for kin'en
    romaji.replace(/(?<=..)wa$/, 'ha'), // konnichiwa
    romaji.replace(/oh(?![aiueoy])/g, 'ou'), // ohsaka
    romaji.replace(/di/g, 'dhi').replace(/ti/g, 'thi'), // pātī
    romaji.replaceAll('-', ''), // o-kane
    romaji.replaceAll('ee', 'ei'), // sensee
    romaji.replace(/(?<=.(?:ma|de))s$/, 'su'), // gozaimas
  ]);
  return [...new Set([...spellings].map((spelling) => toHiragana(spelling)))].filter(isHiragana);
}

/** Lists the hiragana prefixes of romaji that stops inside a syllable: benk is べんか, べんき, … */
export function completeRomaji(text: string): string[] {
  const romaji = toKeyboardRomaji(text);
  if (!/^[a-z'-]*[b-df-hj-np-tv-z]$/.test(romaji)) return [];
  const endings = romaji.endsWith('c') ? ['hi'] : VOWELS;
  return endings.map((ending) => toHiragana(romaji + ending)).filter(isHiragana);
}

const LONG_VOWELS: Record<string, string> = { a: 'ā', i: 'ī', u: 'ū', e: 'ē', o: 'ō' };
const FOREIGN_SYLLABLE_PATTERN = /(?:ふ|ゔ|て|で|と|ど|う|つ)[ぁぃぅぇぉ]/g;

/** wanakana spells ふぁ as "fua"; Hepburn drops the first vowel. */
function romanizeKana(hiragana: string): string {
  const text = hiragana.replace(FOREIGN_SYLLABLE_PATTERN, (syllable) => {
    const consonant = toRomaji(syllable.charAt(0)).slice(0, -1) || 'w';
    return consonant + toRomaji(syllable.charAt(1));
  });
  return toRomaji(text);
}

const PARTICLE_SOUNDS: Record<string, string> = { は: 'wa', へ: 'e', を: 'o' };

/**
 * Spells a word in Hepburn romaji. Vowels merge only inside one furigana segment, and never with a
 * verb's ending, so 勉強 is benkyō and 思う is omou.
 */
export function formatRomaji(segments: FuriganaSegment[], partsOfSpeech: string[]): string {
  const isGodanVerb = partsOfSpeech.includes('godanVerb');
  const canEndInParticle = !partsOfSpeech.includes('noun');
  const hiragana = segments
    .map(
      ({ text, reading }) =>
        reading ?? (canEndInParticle ? text.replace(/(?<=[ちんでにとて])は$/, 'わ') : text),
    )
    .map(convertKatakanaToHiragana)
    .join('|')
    .replace(/う$/, isGodanVerb ? '|う' : 'う')
    .replace(/(?<=ん)\||\|(?![あうえお|])/g, '');
  const particleSound = partsOfSpeech.includes('particle') && PARTICLE_SOUNDS[hiragana];
  if (particleSound) return particleSound;
  return romanizeKana(hiragana)
    .replace(/o[ou]|uu|aa|ee|[aiueo]-/g, (vowels) => LONG_VOWELS[vowels.charAt(0)] ?? vowels)
    .replaceAll('|', '');
}
