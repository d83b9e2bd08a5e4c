import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { AuthorLink } from '../../components/content/Author';
import { PagedList } from '../../components/PagedList';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useMemberAction } from '../../hooks/useMemberAction';
import type { PagedQuery } from '../../hooks/usePagedQuery';

interface MemberListProps {
  query: PagedQuery<Schemas['Author']>;
  actionLabel: string;
  onAction: (member: Schemas['Author']) => Promise<void>;
  empty: ReactElement;
}

/** Members with one action each, such as lifting a block. */
export function MemberList({ query, actionLabel, onAction, empty }: MemberListProps) {
  const runMemberAction = useMemberAction();
  return (
    <PagedList
      query={query}
      getKey={(member) => member.id}
      skeleton={<RowsSkeleton rowCount={3} avatarSize={36} />}
      empty={empty}
      renderItem={(member) => (
        <View className="flex-row items-center justify-between gap-3 px-4 py-2.5">
          <AuthorLink author={member} />
          <Button
            variant="secondary"
            isCompact
            label={actionLabel}
            onPress={() => runMemberAction(() => onAction(member))}
          />
        </View>
      )}
    />
  );
}
