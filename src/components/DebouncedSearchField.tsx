import { useEffect, useEffectEvent, useState } from 'react';
import { SearchField } from './SearchField';

const DEBOUNCE_MS = 250;

export interface DebouncedSearchFieldProps {
  /** The trimmed text. Any value that the field did not report replaces what was typed. */
  query: string;
  onChangeQuery: (query: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

/** Holds the typed text itself, so that a keystroke renders the field and not the whole screen. */
export function DebouncedSearchField({
  query,
  onChangeQuery,
  ...props
}: DebouncedSearchFieldProps) {
  const [text, setText] = useState(query);
  const [reportedQuery, setReportedQuery] = useState(query);
  if (query !== reportedQuery) {
    setReportedQuery(query);
    setText(query);
  }

  const typedQuery = text.trim();
  const reportQuery = useEffectEvent(() => {
    setReportedQuery(typedQuery);
    onChangeQuery(typedQuery);
  });
  useEffect(() => {
    if (typedQuery === query) return;
    const timer = setTimeout(() => reportQuery(), typedQuery === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedQuery, query]);

  return <SearchField value={text} onChangeText={setText} {...props} />;
}
