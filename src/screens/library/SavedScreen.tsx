import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetItemSavedMutation } from '../../api/content';
import { useListSavedItemsInfiniteQuery } from '../../api/library';
import type { Schemas } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { RowsSkeleton } from '../../components/states/Skeleton';
import { useToast } from '../../components/Toast';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ContentRow } from './ContentRow';
import { TypeFilter } from './TypeFilter';

const TYPES = ['thread', 'job', 'order', 'listing', 'shop', 'place', 'news', 'video'] as const;

export function SavedScreen() {
  const { t } = useTranslation();
  const runMemberAction = useMemberAction();
  const showToast = useToast();
  const [setItemSaved] = useSetItemSavedMutation();
  const [targetType, setTargetType] = useState<Schemas['SavableType']>();
  const query = usePagedQuery(
    ['saved', targetType],
    useListSavedItemsInfiniteQuery({ targetType }),
  );

  async function removeItem(item: Schemas['ContentSummary']) {
    const target = {
      targetType: item.targetType as Schemas['SavableType'],
      targetId: item.targetId,
    };
    const setSaved = (isSaved: boolean) => setItemSaved({ ...target, isSaved }).unwrap();
    await setSaved(false);
    showToast({
      message: t('content.unsaved'),
      action: { label: t('common.undo'), onPress: () => runMemberAction(() => setSaved(true)) },
    });
  }

  function renderItem(item: Schemas['ContentSummary']) {
    const action = (
      <IconButton
        icon={Bookmark}
        size={22}
        color="saved"
        isFilled
        label={t('content.unsave')}
        onPress={() => runMemberAction(() => removeItem(item))}
      />
    );
    return <ContentRow item={item} action={action} />;
  }

  return (
    <Screen title={t('me.rows.Saved')}>
      <TypeFilter types={TYPES} value={targetType} onChange={setTargetType} />
      <PagedList
        query={query}
        getKey={(item) => item.targetId}
        renderItem={renderItem}
        skeleton={<RowsSkeleton thumbnailSize={56} />}
        empty={
          targetType ? (
            <NoMatchState onClear={() => setTargetType(undefined)} />
          ) : (
            <EmptyState
              icon={Bookmark}
              title={t('library.noSaved')}
              message={t('library.noSavedHint')}
            />
          )
        }
      />
    </Screen>
  );
}
