import { useNavigation } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMyPostsInfiniteQuery } from '../../api/library';
import type { Schemas } from '../../api/types';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useCurrentUser } from '../../store/hooks';
import { ContentRow } from './ContentRow';
import { TypeFilter } from './TypeFilter';

const TYPES = ['thread', 'reply', 'review', 'job', 'listing', 'shop'] as const;
const MODERATOR_TYPES = [...TYPES, 'order'] as const;

export function MyPostsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const [targetType, setTargetType] = useState<Schemas['PostType']>();
  const query = usePagedQuery(['myPosts', targetType], useListMyPostsInfiniteQuery({ targetType }));

  return (
    <Screen title={t('me.rows.MyPosts')}>
      <TypeFilter
        types={isModerator ? MODERATOR_TYPES : TYPES}
        value={targetType}
        onChange={setTargetType}
      />
      <PagedList
        query={query}
        getKey={(item) => item.targetId}
        renderItem={(item) => <ContentRow item={item} />}
        skeleton={<RowsSkeleton thumbnailSize={56} />}
        empty={
          targetType ? (
            <NoMatchState onClear={() => setTargetType(undefined)} />
          ) : (
            <EmptyState
              icon={SquarePen}
              title={t('library.noPosts')}
              message={t('library.noPostsHint')}
              action={{
                label: t('forum.newThread'),
                onPress: () => navigation.navigate('ThreadForm', {}),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
