/** The names of inflected forms in API responses. */
export const INFLECTION_NAMES = [
  'polite', // 食べます
  'negative', // 食べない
  'past', // 食べた
  'te', // 食べて
  'stem', // 食べ
  'potential', // 読める
  'passive', // 読まれる
  'potentialOrPassive', // 食べられる
  'causative', // 食べさせる
  'volitional', // 食べよう
  'imperative', // 食べろ
  'prohibitive', // 食べるな
  'conditionalBa', // 食べれば
  'conditionalTara', // 食べたら
  'listing', // 食べたり
  'desire', // 食べたい
  'without', // 食べないで
  'while', // 食べながら
  'appearance', // おいしそう
  'excess', // 食べすぎる
  'easy', // 食べやすい
  'difficult', // 食べにくい
  'progressive', // 食べている
  'resultingState', // 書いてある
  'preparation', // 食べておく
  'completion', // 食べてしまう
  'teKuru', // 食べてくる
  'teIku', // 食べていく
  'attempt', // 食べてみる
  'request', // 食べてください
  'favor', // 食べてくれる
  'permission', // 食べてもいい
  'concession', // 食べても
  'obligation', // 食べなければならない
  'question', // 食べますか
  'adverbial', // 早く
  'attributive', // 静かな
  'become', // 高くなる
  'noun', // 高さ
] as const;

export type InflectionName = (typeof INFLECTION_NAMES)[number];
