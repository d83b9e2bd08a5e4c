import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListThreadsInfiniteQuery } from '../../api/forum';
import type { Schemas } from '../../api/types';
import { ChipGroup } from '../../components/ChipGroup';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ThreadRow } from './ThreadRow';
import { useTopicOptions } from './useTopicOptions';

export function ForumScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const topicOptions = useTopicOptions();
  const [topic, setTopic] = useState<Schemas['Topic']>();
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const q = useDebouncedValue(searchText?.trim() ?? '');
  const query = usePagedQuery(
    q ? null : ['threads', topic],
    useListThreadsInfiniteQuery({ topic, q }),
  );
  const isSearching = searchText !== null;

  function clearFilters() {
    setTopic(undefined);
    setSearchText(null);
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.Forum')}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'forum.closeSearch' : 'common.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
    >
      {isSearching && (
        <View className="px-4 pb-2">
          <SearchField
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('forum.search')}
          />
        </View>
      )}
      <ChipGroup
        options={[{ value: undefined, label: t('common.all') }, ...topicOptions]}
        value={topic}
        onChange={setTopic}
      />
      <PagedList
        query={query}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        hasFloatingButton
        empty={
          q || topic ? (
            <NoMatchState onClear={clearFilters} />
          ) : (
            <EmptyState
              icon={MessagesSquare}
              title={t('forum.empty')}
              message={t('forum.emptyHint')}
            />
          )
        }
      />
      <FloatingButton
        icon={Pencil}
        label={t('forum.newThread')}
        onPress={() => runMemberAction(() => navigation.navigate('ThreadForm', { topic }))}
      />
    </Screen>
  );
}
