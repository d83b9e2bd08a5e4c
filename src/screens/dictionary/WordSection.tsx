import { Fragment } from 'react';
import type { EntrySummary } from '../../api/dictionary';
import { Divider } from '../../components/Divider';
import { SectionTitle } from '../../components/SectionTitle';
import { useSavedWords } from '../words/useSavedWords';
import { useOpenWord } from './useOpenWord';
import { WordRow } from './WordRow';

/** A few words under a heading, inside a scroll view. Renders nothing without `entries`. */
export function WordSection({ title, entries }: { title: string; entries: EntrySummary[] }) {
  const openWord = useOpenWord();
  useSavedWords();
  if (entries.length === 0) return null;
  return (
    <>
      <SectionTitle isSubtle title={title} />
      {entries.map((entry) => (
        <Fragment key={entry.id}>
          <WordRow entry={entry} onOpen={openWord} />
          <Divider />
        </Fragment>
      ))}
    </>
  );
}
