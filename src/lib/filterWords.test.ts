import { filterWords } from './filterWords';

const words = [
  { word: '電話', reading: 'でんわ', hanViet: 'điện thoại', meaningsVi: ['cuộc gọi'] },
  { word: 'ゲーム', reading: 'ゲーム', hanViet: null, meaningsVi: ['trò chơi'] },
];

it.each([
  ['話', '電話'],
  ['denwa', '電話'],
  ['denw', '電話'],
  ['DIEN  THOAI ', '電話'],
  ['cuộc gọi'.normalize('NFD'), '電話'],
  ['げーむ', 'ゲーム'],
  ['ｹﾞｰﾑ', 'ゲーム'],
])('finds by %s only %s', (query, word) => {
  expect(filterWords(words, query).map((entry) => entry.word)).toEqual([word]);
});

it('tells voiced kana from unvoiced', () => {
  expect(filterWords(words, 'てんわ')).toEqual([]);
});
