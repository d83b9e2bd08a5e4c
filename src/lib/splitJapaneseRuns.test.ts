import { splitJapaneseRuns } from './splitJapaneseRuns';

const listJapaneseTexts = (runs) => runs.filter((run) => run.isJapanese).map((run) => run.text);

it('separates Japanese from Vietnamese and punctuation, and loses no text', () => {
  const text = '在留カード là gì? 「時々、休みます」';
  const runs = splitJapaneseRuns(text, 50);
  expect(listJapaneseTexts(runs)).toEqual(['在留カード', '時々', '休みます']);
  expect(runs.map((run) => run.text).join('')).toBe(text);
});

it('cuts a run at maxLength', () => {
  expect(listJapaneseTexts(splitJapaneseRuns('あいうえお', 3))).toEqual(['あいう', 'えお']);
});
