import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMeQuery } from '../../../api/account';
import { useSheet } from '../../../components/sheets/SheetContext';
import { RequestSignInContext } from '../../../hooks/useMemberAction';
import { useCurrentUser } from '../../../store/hooks';
import { SignInSteps } from './SignInSteps';

export function SignInProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const openSheet = useSheet();
  // Keeps the stored role, ban and profile current.
  useGetMeQuery(undefined, { skip: useCurrentUser() === null });

  const requestSignIn = useCallback(async () => {
    const isSignedIn = await openSheet<boolean>({
      title: t('account.signIn.title'),
      render: (close) => <SignInSteps onComplete={() => close(true)} />,
    });
    return isSignedIn === true;
  }, [openSheet, t]);

  return <RequestSignInContext value={requestSignIn}>{children}</RequestSignInContext>;
}
