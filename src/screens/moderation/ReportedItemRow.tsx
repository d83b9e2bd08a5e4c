import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { AuthorLink, useAuthorName } from '../../components/content/Author';
import { StatusTag } from '../../components/content/StatusTag';
import { useSafetyActions } from '../../components/content/useSafetyActions';
import { ImageGrid } from '../../components/images/ImageGrid';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useOpenContent } from '../library/useOpenContent';

type ReportedItem = Schemas['ReportedItem'];

function ReportList({ reports }: Pick<ReportedItem, 'reports'>) {
  const { t } = useTranslation();
  const getAuthorName = useAuthorName();
  return (
    <View className="my-1 gap-1 border-l-2 border-warning pl-3">
      {reports.map(({ reason, note, reporter }) => (
        <Text key={reporter.id} variant="caption" color="secondary">
          <Text variant="caption" weight="semibold">
            {t(`content.report.reasons.${reason}`)}
          </Text>
          {` · ${getAuthorName(reporter)}${note && `: ${note}`}`}
        </Text>
      ))}
    </View>
  );
}

export function ReportedItemRow({ item }: { item: ReportedItem }) {
  const { target, author } = item;
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const runMemberAction = useMemberAction();
  const openContent = useOpenContent();
  const { submitDecision, setBanned } = useSafetyActions();
  const isHidden = target.status === 'hidden';
  // A moderator sees a reported message here, never the conversation around it.
  const canOpen = target.targetType !== 'message';

  function decideReport(decision: 'hide' | 'restore') {
    const targetType = target.targetType as Schemas['ReportableType'];
    return runMemberAction(() =>
      submitDecision({ targetType, targetId: target.targetId }, decision),
    );
  }

  return (
    <View className="gap-2 p-4">
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={t(`library.types.${target.targetType}`)} />
        <Tag tone="warning" label={t('moderation.reportCount', { count: item.reports.length })} />
        <StatusTag status={target.status} />
      </View>
      <Touchable disabled={!canOpen} onPress={() => openContent(target)} className="gap-1">
        <Text variant="rowTitle">{target.title}</Text>
        {item.body !== '' && (
          <Text color="secondary" numberOfLines={canOpen ? 6 : undefined}>
            {item.body}
          </Text>
        )}
      </Touchable>
      <ImageGrid urls={item.imageUrls} />
      <View className="flex-row items-center justify-between gap-2">
        <AuthorLink author={author} caption={formatRelativeTime(target.createdAt)} />
        {!author.isDeleted && !author.isModerator && (
          <Button
            variant="secondary"
            isCompact
            label={t(item.isAuthorBanned ? 'content.ban.lift' : 'moderation.ban')}
            onPress={() => runMemberAction(() => setBanned(author, !item.isAuthorBanned))}
          />
        )}
      </View>
      <ReportList reports={item.reports} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          className="flex-1"
          label={t(isHidden ? 'content.decisions.restore' : 'moderation.keepVisible')}
          onPress={() => decideReport('restore')}
        />
        <Button
          variant="danger"
          isCompact
          className="flex-1"
          label={t(isHidden ? 'moderation.keepHidden' : 'content.decisions.hide')}
          onPress={() => decideReport('hide')}
        />
      </View>
    </View>
  );
}
