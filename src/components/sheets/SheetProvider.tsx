import { createContext, useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Sheet, SHEET_ANIMATION_MS } from './Sheet';
import { OpenSheetContext, type SheetRequest } from './SheetContext';

interface SheetEntry {
  id: number;
  title?: string;
  isTall?: boolean;
  isClosing: boolean;
  dismiss: () => void;
  content: ReactNode;
}

const SheetEntriesContext = createContext<SheetEntry[]>([]);

export function SheetProvider({ children }: { children: ReactNode }) {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const lastId = useRef(0);

  const removeEntry = useCallback((id: number) => {
    setEntries((current) =>
      current.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
    );
    setTimeout(() => {
      setEntries((current) => current.filter((entry) => entry.id !== id));
    }, SHEET_ANIMATION_MS);
  }, []);

  const openSheet = useCallback(
    <Result,>({ title, isTall, render }: SheetRequest<Result>) =>
      new Promise<Result | undefined>((resolve) => {
        const id = ++lastId.current;
        let isClosed = false;
        const close = (result?: Result) => {
          if (isClosed) return;
          isClosed = true;
          Keyboard.dismiss();
          removeEntry(id);
          resolve(result);
        };
        const content = render(close);
        Keyboard.dismiss();
        setEntries((current) => [
          ...current,
          { id, title, isTall, content, isClosing: false, dismiss: () => close() },
        ]);
      }),
    [removeEntry],
  );

  return (
    <OpenSheetContext value={openSheet}>
      <SheetEntriesContext value={entries}>{children}</SheetEntriesContext>
    </OpenSheetContext>
  );
}

/** Renders the open sheets above `children`, the newest on top. */
export function SheetOutlet({ children }: { children: ReactNode }) {
  const entries = useContext(SheetEntriesContext);
  const isCovered = entries.some((entry) => !entry.isClosing);
  return (
    <>
      {/* Otherwise aria-hidden toggles view flattening, which detaches every native screen. */}
      <View collapsable={false} className="flex-1" aria-hidden={isCovered}>
        {children}
      </View>
      {entries.map(({ id, dismiss, content, ...props }) => (
        <Sheet key={id} onDismiss={dismiss} {...props}>
          {content}
        </Sheet>
      ))}
    </>
  );
}
