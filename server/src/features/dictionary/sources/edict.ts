import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { isEdictTag, isFormTag, isSenseNumber } from './edictTags.js';

/** One EDICT line: a spelling with one reading. A word written in kana has `word === reading`. */
export interface EdictForm {
  word: string;
  reading: string;
  isCommon: boolean;
  /** Marks such as `rK` (rare kanji) or `sk` (search-only kana). */
  tags: string[];
}

export interface EdictSense {
  /** Parts of speech, fields and usage marks, as EDICT abbreviates them: `v1`, `med`, `uk`. */
  tags: string[];
  glosses: string[];
}

export interface EdictEntry {
  forms: EdictForm[];
  senses: EdictSense[];
}

const LINE_PATTERN = /^(\S+) (?:\[(\S+)\] )?\/(.*)$/;
const LEADING_TAG_PATTERN = /^\(([\w:,-]+)\) /;
const COMMON_MARK = '(P)';

function splitLeadingTags(field: string): { tags: string[]; gloss: string } {
  const tags: string[] = [];
  let gloss = field;
  let match = LEADING_TAG_PATTERN.exec(gloss);
  while (match?.[1]) {
    const candidates = match[1].split(',');
    if (!candidates.every(isEdictTag)) break;
    tags.push(...candidates);
    gloss = gloss.slice(match[0].length);
    match = LEADING_TAG_PATTERN.exec(gloss);
  }
  return { tags, gloss };
}

function parseLine(line: string, lineNumber: number): { form: EdictForm; senses: EdictSense[] } {
  const [, word, reading, body] = LINE_PATTERN.exec(line) ?? [];
  if (word === undefined || body === undefined) {
    throw new Error(`EDICT line ${lineNumber} is not "word [reading] /gloss/": ${line}`);
  }
  const fields = body.split('/').filter((field) => field !== '');
  const form: EdictForm = {
    word,
    reading: reading ?? word,
    isCommon: fields.includes(COMMON_MARK),
    tags: [],
  };
  const senses: EdictSense[] = [];
  for (const field of fields.filter((field) => field !== COMMON_MARK)) {
    const { tags, gloss } = splitLeadingTags(field);
    const currentSense = senses.at(-1);
    if (currentSense && !tags.some(isSenseNumber)) {
      currentSense.glosses.push(field);
      continue;
    }
    form.tags.push(...tags.filter(isFormTag));
    senses.push({
      tags: tags.filter((tag) => !isFormTag(tag) && !isSenseNumber(tag)),
      glosses: [gloss],
    });
  }
  return { form, senses };
}

/** Splits forms with identical senses into groups connected by a shared spelling or reading. */
function groupConnectedForms(forms: EdictForm[]): EdictForm[][] {
  let groups: EdictForm[][] = [];
  for (const form of forms) {
    const connectedGroups = groups.filter((group) =>
      group.some((other) => other.word === form.word || other.reading === form.reading),
    );
    groups = groups.filter((group) => !connectedGroups.includes(group));
    groups.push([...connectedGroups.flat(), form]);
  }
  return groups;
}

/** EDICT has no entry id: lines that share their senses and a spelling or reading are one entry. */
export function parseEdict(text: string): EdictEntry[] {
  const entriesBySenses = new Map<string, EdictEntry>();
  const [, ...lines] = text.split('\n');
  lines.forEach((line, index) => {
    if (line === '') return;
    const { form, senses } = parseLine(line, index + 2);
    if (senses.length === 0) return;
    const sensesKey = senses
      .map(({ tags, glosses }) => [...tags, '', ...glosses].join('/'))
      .join('\n');
    const entry = entriesBySenses.get(sensesKey);
    if (entry) entry.forms.push(form);
    else entriesBySenses.set(sensesKey, { forms: [form], senses });
  });
  return [...entriesBySenses.values()].flatMap(({ forms, senses }) =>
    groupConnectedForms(forms).map((group) => ({ forms: group, senses })),
  );
}

export function readEdict(path: string): EdictEntry[] {
  return parseEdict(new TextDecoder('euc-jp').decode(gunzipSync(readFileSync(path))));
}
