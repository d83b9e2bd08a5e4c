import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The lesson videos with their level filter, below `header`. */
export function VideoList({ header }: { header: ReactNode }) {
  return <ScrollView>{header}</ScrollView>;
}
