/**
 * Everyday verbs for a state or for what happens by itself, as their headwords are spelled.
 * EDICT does not mark them, and most intransitive verbs (行く, 働く) are volitional.
 */
const NON_VOLITIONAL_VERBS = new Set(
  `わかる 分かる できる 出来る ある 要る 見える 聞こえる 足りる 足る 似る 似合う 違う 異なる 優れる
   降る 晴れる 曇る 止む 照る 積もる 凍る 暮れる 更ける 咲く 散る 枯れる 生える 実る 鳴る 響く
   閉まる 始まる 決まる かかる 空く 混む 済む 続く 経つ 余る 直る 治る なくなる 見つかる 助かる
   壊れる 割れる 折れる 切れる 破れる 汚れる 濡れる 揺れる 潰れる 崩れる 外れる ずれる 取れる 売れる
   売り切れる こぼれる あふれる 漏れる 荒れる 乱れる 腫れる 疲れる くたびれる しびれる 震える 痛む
   乾く 渇く 湿る 冷える 冷める 沸く 湧く 焼ける 煮える 焦げる 溶ける 解ける 腐る 錆びる 濁る 澄む
   増える 減る 欠ける 広がる 広まる 深まる 高まる 縮む 延びる 長引く 固まる 詰まる たまる 重なる
   起こる 建つ 届く 効く 映る 写る 覚める 片付く 出来上がる 仕上がる 散らかる 儲かる 流行る 基づく`.split(
    /\s+/,
  ),
);

/** In 気がする and お腹が空く, the subject is not the speaker, so the verb is not volitional. */
const SUBJECT_PATTERN = /\p{sc=Han}が(?:\p{sc=Han}|する|ある|すく|つく)/u;

export function isNonVolitionalVerb(word: string, tags: string[]): boolean {
  if (tags.includes('exp')) return SUBJECT_PATTERN.test(word);
  // The godan verb いる is 要る; the ichidan one is 居る.
  if (word === 'いる') return tags.includes('v5r');
  return NON_VOLITIONAL_VERBS.has(word) && !tags.includes('vt');
}
