import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDeleteMeMutation, useSignOutMutation } from '../../api/account';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { useConfirmation } from '../../components/sheets/useConfirmation';
import { useToast } from '../../components/Toast';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useAppDispatch, useCurrentUser } from '../../store/hooks';
import { endSession } from '../../store/session';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const askConfirmation = useConfirmation();
  const runMemberAction = useMemberAction();
  const showToast = useToast();
  const [signOut] = useSignOutMutation();
  const [deleteMe] = useDeleteMeMutation();

  function leaveAccount(message: string) {
    navigation.goBack();
    dispatch(endSession());
    showToast({ message });
  }

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.action'),
    });
    if (!isConfirmed) return;
    // The phone forgets the token even when the server cannot be told.
    await signOut();
    leaveAccount(t('account.signOut.done'));
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteMe().unwrap();
    leaveAccount(t('account.deletion.done'));
  }

  return (
    <Screen title={t('account.title')}>
      <ScrollView>
        {user && <DetailRow icon={Mail} label={t('account.signIn.email')} value={user.email} />}
        <Divider />
        <MenuRow
          icon={LogOut}
          title={t('account.signOut.action')}
          trailingIcon={null}
          onPress={confirmSignOut}
        />
        <MenuRow
          icon={Trash}
          title={t('account.deletion.action')}
          description={t('account.deletion.hint')}
          isDestructive
          trailingIcon={null}
          onPress={() => runMemberAction(confirmDeletion)}
        />
      </ScrollView>
    </Screen>
  );
}
