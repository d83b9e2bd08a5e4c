import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListModerationActionsInfiniteQuery } from '../../api/moderation';
import type { Schemas } from '../../api/types';
import { useAuthorName } from '../../components/content/Author';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useOpenContent } from '../library/useOpenContent';

const RESTRICTING_ACTIONS = ['auto_hide', 'hide', 'ban', 'reject', 'delete'];

function ActionRow({ entry }: { entry: Schemas['ModerationAction'] }) {
  const { action, target, targetType, moderator, detail, createdAt } = entry;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getAuthorName = useAuthorName();
  const openContent = useOpenContent();
  const subject = target?.title || detail;

  return (
    <Touchable
      disabled={!target || targetType === 'message'}
      onPress={() => target && openContent(target)}
      className="gap-1 px-4 py-3"
    >
      <View className="flex-row flex-wrap gap-1.5">
        <Tag
          tone={RESTRICTING_ACTIONS.includes(action) ? 'danger' : 'info'}
          label={t(`moderation.actions.${action}`)}
        />
        <Tag label={t(`library.types.${targetType}`)} />
      </View>
      {subject !== '' && <Text numberOfLines={2}>{subject}</Text>}
      <Text variant="caption" color="tertiary">
        {moderator ? getAuthorName(moderator) : t('moderation.system')} ·{' '}
        {formatDateTime(createdAt)}
      </Text>
    </Touchable>
  );
}

export function ActionLogScreen() {
  const { t } = useTranslation();
  const query = usePagedQuery(null, useListModerationActionsInfiniteQuery());
  return (
    <Screen title={t('moderation.screens.ActionLog')}>
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <ActionRow entry={entry} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.noActions')}
            message={t('moderation.noActionsHint')}
          />
        }
      />
    </Screen>
  );
}
