import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Holds a screen's main action below its scrolling content. */
export function BottomBar({ children }: { children: ReactNode }) {
  return <View className="gap-2 border-t border-border bg-background px-4 py-3">{children}</View>;
}
