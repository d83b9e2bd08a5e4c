import type { ReactNode } from 'react';
import { SheetOutlet, SheetProvider } from '../components/sheets/SheetProvider';
import { ToastProvider } from '../components/Toast';
import { SignInProvider } from '../screens/account/signIn/SignInProvider';
import { ChatProvider } from '../screens/chat/ChatProvider';

/** What shows above the screens. Sheets render innermost, so that they can use every provider. */
export function Overlays({ children }: { children: ReactNode }) {
  return (
    <ToastProvider>
      <SheetProvider>
        <SignInProvider>
          <ChatProvider>
            <SheetOutlet>{children}</SheetOutlet>
          </ChatProvider>
        </SignInProvider>
      </SheetProvider>
    </ToastProvider>
  );
}
