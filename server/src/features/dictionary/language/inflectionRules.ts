import type { InflectionName } from './inflectionNames.js';
import type { WordClass } from './wordClasses.js';

/** Besides words, four inflected forms take further endings: ます, て, た and the negative ん. */
export type InflectionClass = WordClass | 'masuForm' | 'teForm' | 'taForm' | 'nForm';

/** Replacing `baseSuffix` of a `baseClass` word by `suffix` gives the form called `name`. */
export interface InflectionRule {
  /** Null for a step that the user does not need to see, such as 勉強 → 勉強する. */
  name: InflectionName | null;
  baseClass: InflectionClass;
  baseSuffix: string;
  suffix: string;
  /** How the result inflects further; undefined if it does not. */
  resultClass?: InflectionClass | undefined;
  /** Whether the form also starts with お or ご. */
  isHonorific?: boolean;
}

const STEM_NAMES = ['a', 'i', 'te', 'ta', 'e', 'command', 'o', 'can', 'passive', 'cause'] as const;
type StemName = (typeof STEM_NAMES)[number];

/** Word class, dictionary ending, and its stems in the order of STEM_NAMES. "-" is empty, "×" absent. */
const VERB_STEMS: [WordClass, string, string][] = [
  ['ichidan', 'る', '- - て た れ ろ よ られ られ さ'],
  ['ichidanKureru', 'る', '- - て た れ - よ × × ×'],
  ['godan', 'う', 'わ い って った え え お え われ わ'],
  ['godan', 'く', 'か き いて いた け け こ け かれ か'],
  ['godan', 'ぐ', 'が ぎ いで いだ げ げ ご げ がれ が'],
  ['godan', 'す', 'さ し して した せ せ そ せ され さ'],
  ['godan', 'つ', 'た ち って った て て と て たれ た'],
  ['godan', 'ぬ', 'な に んで んだ ね ね の ね なれ な'],
  ['godan', 'ぶ', 'ば び んで んだ べ べ ぼ べ ばれ ば'],
  ['godan', 'む', 'ま み んで んだ め め も め まれ ま'],
  ['godan', 'る', 'ら り って った れ れ ろ れ られ ら'],
  ['godanIku', 'く', 'か き って った け け こ け かれ か'],
  ['godanTou', 'う', 'わ い うて うた え え お え われ わ'],
  ['godanAru', 'る', '× り って った れ れ ろ × × ×'],
  ['godanHonorific', 'る', 'ら い って った れ い ろ れ られ ら'],
  ['kuru', 'くる', 'こ き きて きた くれ こい こよ こられ こられ こさ'],
  ['kuru', '来る', '来 来 来て 来た 来れ 来い 来よ 来られ 来られ 来さ'],
  ['suru', 'する', 'し し して した すれ しろ しよ でき され さ'],
  ['suruSpecial', 'する', 'さ し して した すれ せ そ せ され さ'],
  ['suruSpecial', 'する', 'し × × × × しろ しよ × せられ ×'],
  ['zuru', 'ずる', 'じ じ じて じた ずれ じろ じよ じられ じられ じさ'],
];

/** Name, stem, endings (the standard one first) and result class of each verb form. */
const VERB_FORMS: [InflectionName, StemName, string, InflectionClass?][] = [
  ['negative', 'a', 'ない', 'iAdjective'],
  ['negative', 'a', 'ん へん', 'nForm'],
  ['negative', 'a', 'ぬ ず ねえ'],
  ['without', 'a', 'ないで', 'teForm'],
  ['without', 'a', 'ずに'],
  ['polite', 'i', 'ます', 'masuForm'],
  ['desire', 'i', 'たい', 'iAdjective'],
  ['desire', 'i', 'たがる', 'godan'],
  ['while', 'i', 'ながら つつ'],
  ['imperative', 'command', '-'],
  ['imperative', 'i', 'なさい'],
  ['appearance', 'i', 'そう', 'naAdjective'],
  ['excess', 'i', 'すぎる 過ぎる', 'ichidan'],
  ['easy', 'i', 'やすい', 'iAdjective'],
  ['difficult', 'i', 'にくい づらい', 'iAdjective'],
  ['stem', 'i', '-'],
  ['te', 'te', '-', 'teForm'],
  ['past', 'ta', '-', 'taForm'],
  ['conditionalBa', 'e', 'ば'],
  ['volitional', 'o', 'う'],
  ['passive', 'passive', 'る', 'ichidan'],
  ['potential', 'can', 'る', 'ichidan'],
  ['causative', 'cause', 'せる', 'ichidan'],
  ['causative', 'cause', 'す', 'godan'],
];

/** Name, endings that replace い, and result class of each adjective form. */
const ADJECTIVE_FORMS: [InflectionName, string, InflectionClass?][] = [
  ['negative', 'くない', 'iAdjective'],
  ['past', 'かった', 'taForm'],
  ['te', 'くて', 'teForm'],
  ['adverbial', 'く'],
  ['conditionalBa', 'ければ きゃ'],
  ['become', 'くなる', 'godan'],
  ['noun', 'さ'],
  ['excess', 'すぎる 過ぎる', 'ichidan'],
];

/** Name, base class, base ending, endings and result class of every other form. */
const OTHER_FORMS: [InflectionName | null, InflectionClass, string, string, InflectionClass?][] = [
  [null, 'suruNoun', '-', 'する をする', 'suru'],
  [null, 'suruNoun', '-', 'いたす 致す', 'godan'],
  ['potential', 'suruNoun', '-', '出来る', 'ichidan'],
  ['potential', 'ichidan', 'る', 'れる', 'ichidan'],
  ['potential', 'kuru', 'くる', 'これる', 'ichidan'],
  ['potential', 'kuru', '来る', '来れる', 'ichidan'],
  ['imperative', 'ichidan', 'る', 'よ'],
  ['imperative', 'suru', 'する', 'せよ'],
  ['imperative', 'suruSpecial', 'する', 'せよ'],
  ['negative', 'suru', 'する', 'せず せぬ せん'],
  ['without', 'suru', 'する', 'せずに'],
  ['negative', 'godanAru', 'ある', 'ない', 'iAdjective'],
  ['negative', 'godanAru', '有る', 'ない', 'iAdjective'],
  ['negative', 'godanAru', '在る', 'ない', 'iAdjective'],
  ['negative', 'godan', 'る', 'んない', 'iAdjective'],

  ['negative', 'masuForm', 'ます', 'ません', 'masuForm'],
  ['past', 'masuForm', 'ます', 'ました', 'taForm'],
  ['past', 'masuForm', 'ません', 'ませんでした', 'taForm'],
  ['te', 'masuForm', 'ます', 'まして'],
  ['volitional', 'masuForm', 'ます', 'ましょう'],
  ['imperative', 'masuForm', 'ます', 'ませ'],
  ['question', 'masuForm', '-', 'か'],

  ['past', 'nForm', '-', 'かった', 'taForm'],
  ['conditionalTara', 'taForm', '-', 'ら'],
  ['listing', 'taForm', '-', 'り'],
  ['polite', 'taForm', '-', 'です んです'],

  ['progressive', 'teForm', '-', 'いる る', 'ichidan'],
  ['progressive', 'teForm', '-', 'おる', 'godan'],
  ['resultingState', 'teForm', '-', 'ある', 'godanAru'],
  ['preparation', 'teForm', '-', 'おく', 'godan'],
  ['preparation', 'teForm', 'て', 'とく', 'godan'],
  ['preparation', 'teForm', 'で', 'どく', 'godan'],
  ['completion', 'teForm', '-', 'しまう', 'godan'],
  ['completion', 'teForm', 'て', 'ちゃう ちまう', 'godan'],
  ['completion', 'teForm', 'で', 'じゃう じまう', 'godan'],
  ['teKuru', 'teForm', '-', 'くる 来る', 'kuru'],
  ['teIku', 'teForm', '-', 'いく 行く', 'godanIku'],
  ['attempt', 'teForm', '-', 'みる', 'ichidan'],
  ['request', 'teForm', '-', 'ください 下さい'],
  ['desire', 'teForm', '-', 'ほしい 欲しい', 'iAdjective'],
  ['favor', 'teForm', '-', 'あげる', 'ichidan'],
  ['favor', 'teForm', '-', 'くれる', 'ichidanKureru'],
  ['favor', 'teForm', '-', 'もらう いただく', 'godan'],
  ['favor', 'teForm', '-', 'くださる', 'godanHonorific'],
  ['permission', 'teForm', '-', 'もいい もいいです もいいですか'],
  ['prohibitive', 'teForm', '-', 'はいけない はいけません はならない はなりません はだめ'],
  ['prohibitive', 'teForm', 'て', 'ちゃいけない ちゃいけません ちゃだめ'],
  ['prohibitive', 'teForm', 'で', 'じゃいけない じゃいけません じゃだめ'],
  ['concession', 'teForm', '-', 'も'],

  ['obligation', 'iAdjective', 'ない', 'なければならない なければいけない', 'iAdjective'],
  ['obligation', 'iAdjective', 'ない', 'なければなりません なければいけません', 'masuForm'],
  ['obligation', 'iAdjective', 'ない', 'なくちゃ なきゃいけない なくてはいけない'],
  ['polite', 'iAdjective', 'い', 'いです'],
  ['polite', 'iAdjective', 'くない', 'くありません', 'masuForm'],
  ['appearance', 'iAdjective', 'い', 'そう', 'naAdjective'],
  ['appearance', 'iAdjective', 'ない', 'なさそう', 'naAdjective'],
  ['polite', 'iiAdjective', 'いい', 'いいです'],
  ['appearance', 'iiAdjective', 'いい', 'よさそう', 'naAdjective'],

  [null, 'naAdjective', '-', 'だ'],
  ['polite', 'naAdjective', '-', 'です', 'masuForm'],
  ['past', 'masuForm', 'です', 'でした', 'taForm'],
  ['negative', 'masuForm', 'です', 'ではありません じゃありません', 'masuForm'],
  ['negative', 'naAdjective', '-', 'ではない じゃない でない', 'iAdjective'],
  ['past', 'naAdjective', '-', 'だった', 'taForm'],
  ['te', 'naAdjective', '-', 'で'],
  ['attributive', 'naAdjective', '-', 'な'],
  ['adverbial', 'naAdjective', '-', 'に'],
  ['conditionalBa', 'naAdjective', '-', 'なら ならば'],
  ['become', 'naAdjective', '-', 'になる', 'godan'],
  ['excess', 'naAdjective', '-', 'すぎる', 'ichidan'],
];

/** Name, endings and result class of the forms around a verb's i stem or a noun: お待ちください. */
const HONORIFIC_FORMS: [InflectionName, string, InflectionClass?][] = [
  ['request', 'ください 下さい 願います'],
  ['favor', 'いただく 頂く', 'godan'],
  ['polite', 'する', 'suru'],
  ['polite', 'です', 'masuForm'],
  ['polite', 'になる いたす 致す', 'godan'],
];

const parseEnding = (ending: string) => (ending === '-' ? '' : ending);
const parseEndings = (endings: string) => endings.split(' ').map(parseEnding);

const verbRules = VERB_STEMS.flatMap(([baseClass, baseSuffix, stems]): InflectionRule[] => [
  ...VERB_FORMS.flatMap(([name, stemName, endings, resultClass]) => {
    const stem = parseEndings(stems)[STEM_NAMES.indexOf(stemName)];
    if (stem === undefined || stem === '×') return [];
    return parseEndings(endings).map((ending) => {
      return { name, baseClass, baseSuffix, suffix: stem + ending, resultClass };
    });
  }),
  { name: 'prohibitive', baseClass, baseSuffix, suffix: `${baseSuffix}な` },
]);

const adjectiveRules = ADJECTIVE_FORMS.flatMap(([name, endings, resultClass]) =>
  parseEndings(endings).flatMap((suffix): InflectionRule[] => [
    { name, baseClass: 'iAdjective', baseSuffix: 'い', suffix, resultClass },
    { name, baseClass: 'iiAdjective', baseSuffix: 'いい', suffix: `よ${suffix}`, resultClass },
  ]),
);

const otherRules = OTHER_FORMS.flatMap(([name, baseClass, baseEnding, endings, resultClass]) =>
  parseEndings(endings).map((suffix) => {
    return { name, baseClass, baseSuffix: parseEnding(baseEnding), suffix, resultClass };
  }),
);

const honorificRules = [
  ...verbRules.filter(({ name }) => name === 'stem'),
  { baseClass: 'suruNoun', baseSuffix: '', suffix: '' } as const,
]
  .flatMap(({ baseClass, baseSuffix, suffix: stem }) =>
    HONORIFIC_FORMS.flatMap(([name, endings, resultClass]) =>
      parseEndings(endings).map((ending) => {
        return {
          name,
          baseClass,
          baseSuffix,
          suffix: stem + ending,
          resultClass,
          isHonorific: true,
        };
      }),
    ),
  )
  // お仕事です is the noun, not a form of 仕事する.
  .filter(({ baseClass, suffix }) => baseClass !== 'suruNoun' || suffix !== 'です');

/** Search applies the rules backwards; the conjugation table applies the first that fits forwards. */
export const INFLECTION_RULES: InflectionRule[] = [
  ...verbRules,
  ...adjectiveRules,
  ...otherRules,
  ...honorificRules,
];
