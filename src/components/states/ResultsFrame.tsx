import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const SLOW_RESPONSE_MS = 700;

interface ResultsFrameProps {
  /** True while `children` show the results of the previous search. */
  isOutdated: boolean;
  children: ReactNode;
}

/** Fades outdated results once the response to the next search is slow. */
export function ResultsFrame({ isOutdated, children }: ResultsFrameProps) {
  const isFaded = useDebouncedValue(isOutdated, SLOW_RESPONSE_MS) && isOutdated;
  return (
    <View
      collapsable={false}
      aria-busy={isFaded}
      className="flex-1"
      style={{ opacity: isFaded ? 0.5 : 1 }}
    >
      {children}
    </View>
  );
}
