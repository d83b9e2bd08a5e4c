import { createContext, useContext, type ReactNode } from 'react';

export interface SheetRequest<Result> {
  title?: string;
  /** Keeps a fixed, tall height, for content that changes as the user types. */
  isTall?: boolean;
  /** Called once, when the sheet opens: keep state inside the component that it returns. */
  render: (close: (result?: Result) => void) => ReactNode;
}

/** Resolves with the value passed to `close`, or with undefined when the user dismisses it. */
type OpenSheet = <Result = void>(request: SheetRequest<Result>) => Promise<Result | undefined>;

export const OpenSheetContext = createContext<OpenSheet>(() => {
  throw new Error('useSheet requires a SheetProvider ancestor');
});

export const InsideSheetContext = createContext(false);

/** Returns `openSheet`. */
export const useSheet = () => useContext(OpenSheetContext);
