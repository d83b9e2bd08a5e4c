import type { ReactNode } from 'react';
import { SheetOutlet, SheetProvider } from '../components/sheets/SheetProvider';
import { ToastProvider } from '../components/Toast';
import { SignInProvider } from '../screens/account/signIn/SignInProvider';

/** What shows above the screens. Sheets render innermost, so that they can use every provider. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <SheetProvider>
        <SignInProvider>
          <SheetOutlet>{children}</SheetOutlet>
        </SignInProvider>
      </SheetProvider>
    </ToastProvider>
  );
}
