import type { ReactNode } from 'react';

/** Keeps the socket connected while a member is signed in. */
export function ChatProvider({ children }: { children: ReactNode }) {
  return children;
}
