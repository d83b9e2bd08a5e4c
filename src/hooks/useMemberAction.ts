import { createContext, useCallback, useContext } from 'react';
import { useToast } from '../components/Toast';
import { useAppStore } from '../store/hooks';
import { useErrorMessage } from './useErrorMessage';

/** Opens the sign-in sheet. Resolves to false when the user dismisses it. */
export const RequestSignInContext = createContext<() => Promise<boolean>>(() => {
  throw new Error('useRequireSession requires a SignInProvider ancestor');
});

/** Returns `requireSession`: true for a member, and for a guest once they have signed in. */
export function useRequireSession() {
  const store = useAppStore();
  const requestSignIn = useContext(RequestSignInContext);
  return useCallback(
    async () => store.getState().session !== null || requestSignIn(),
    [store, requestSignIn],
  );
}

/**
 * Returns `runMemberAction`. A guest signs in first and then `action` continues; dismissing the
 * sheet cancels it. A rejection of `action` becomes a toast.
 */
export function useMemberAction() {
  const requireSession = useRequireSession();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async (action: () => unknown): Promise<void> => {
      if (!(await requireSession())) return;
      try {
        await action();
      } catch (error) {
        showToast({ message: getErrorMessage(error) });
      }
    },
    [requireSession, showToast, getErrorMessage],
  );
}
