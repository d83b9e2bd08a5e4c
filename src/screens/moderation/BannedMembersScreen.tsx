import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useListBannedMembersInfiniteQuery } from '../../api/moderation';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { MemberList } from '../members/MemberList';

export function BannedMembersScreen() {
  const { t } = useTranslation();
  const { setBanned } = useSafetyActions();
  const query = usePagedQuery(null, useListBannedMembersInfiniteQuery());
  return (
    <Screen title={t('moderation.screens.BannedMembers')}>
      <MemberList
        query={query}
        actionLabel={t('content.ban.lift')}
        onAction={(member) => setBanned(member, false)}
        empty={
          <EmptyState
            icon={Ban}
            title={t('moderation.noBans')}
            message={t('moderation.noBansHint')}
          />
        }
      />
    </Screen>
  );
}
