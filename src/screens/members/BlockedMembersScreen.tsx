import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { useListBlockedMembersInfiniteQuery } from '../../api/library';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { MemberList } from './MemberList';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const { setBlocked } = useSafetyActions();
  const query = usePagedQuery(['blockedMembers'], useListBlockedMembersInfiniteQuery());
  return (
    <Screen title={t('me.rows.BlockedMembers')}>
      <MemberList
        query={query}
        actionLabel={t('content.block.lift')}
        onAction={(member) => setBlocked(member, false)}
        empty={
          <EmptyState
            icon={UserRoundX}
            title={t('members.noBlocked')}
            message={t('members.noBlockedHint')}
          />
        }
      />
    </Screen>
  );
}
