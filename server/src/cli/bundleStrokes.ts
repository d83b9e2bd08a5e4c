import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { listKanji } from '../features/dictionary/language/japaneseText.js';
import { BUNDLED_SOURCE_PATHS } from '../features/dictionary/sources/sourcePaths.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const svgDirectory = process.argv[2];
  if (!svgDirectory) throw new Error('Usage: dictionary:bundle-strokes -- <KanjiVG SVG directory>');

  const strokesByCharacter: Record<string, string[]> = {};
  const fileNames = (await readdir(svgDirectory)).filter((name) => /^[\da-f]{5}\.svg$/.test(name));
  for (const fileName of fileNames.sort()) {
    const [character] = listKanji(String.fromCodePoint(parseInt(fileName, 16)));
    if (!character) continue;
    const svg = await readFile(path.join(svgDirectory, fileName), 'utf8');
    strokesByCharacter[character] = svg.match(/(?<= d=")[^"]+/g) ?? [];
  }
  const kanjiCount = Object.keys(strokesByCharacter).length;
  if (kanjiCount === 0) throw new Error(`${svgDirectory} holds no KanjiVG file such as 056fd.svg`);

  const json = JSON.stringify(strokesByCharacter);
  await writeFile(BUNDLED_SOURCE_PATHS.strokes, gzipSync(json, { level: 9 }));
  console.log(`Bundled the strokes of ${kanjiCount} kanji`);
});
