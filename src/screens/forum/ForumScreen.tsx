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
import { DebouncedSearchField } from '../../components/DebouncedSearchField';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { NoMatchState } from '../../components/states/NoMatchState';
import { useMemberAction } from '../../hooks/useMemberAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ThreadRow } from './ThreadRow';
import { useTopicOptions } from './useTopicOptions';

const renderThread = (thread: Schemas['Thread']) => <ThreadRow thread={thread} />;

export function ForumScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runMemberAction = useMemberAction();
  const topicOptions = useTopicOptions();
  const [topic, setTopic] = useState<Schemas['Topic']>();
  const [isSearching, setIsSearching] = useState(false);
  const [q, setQuery] = useState('');
  const query = usePagedQuery(
    q ? null : ['threads', topic],
    useListThreadsInfiniteQuery({ topic, q }),
  );

  function closeSearch() {
    setIsSearching(false);
    setQuery('');
  }

  function clearFilters() {
    setTopic(undefined);
    closeSearch();
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.Forum')}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'forum.closeSearch' : 'common.search')}
          onPress={isSearching ? closeSearch : () => setIsSearching(true)}
        />
      }
    >
      {isSearching && (
        <View className="px-4 pb-2">
          <DebouncedSearchField
            autoFocus
            query={q}
            onChangeQuery={setQuery}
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
        // Another topic starts at its first row.
        key={topic}
        query={query}
        getKey={(thread) => thread.id}
        renderItem={renderThread}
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
