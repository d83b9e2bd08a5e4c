import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import type { Conversation, Message } from '../../api/chat';
import { AuthorAvatar, useAuthorName } from '../../components/content/Author';
import { NextPageStatus } from '../../components/states/NextPageStatus';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';
import type { Outbox, OutboxEntry } from './useOutbox';

const MAX_GROUP_INTERVAL_MINUTES = 5;
/** A new message scrolls into view unless the reader is further than this from the newest. */
const AUTOSCROLL_THRESHOLD = 120;

type Row = Message | OutboxEntry;

interface MessageListProps {
  messages: Message[];
  nextPage: PagedQuery<Message>['nextPage'];
  outbox: Outbox;
  otherMember: Conversation['otherMember'];
}

function isSameGroup(message: Message, newerRow: Row | undefined): boolean {
  return (
    newerRow !== undefined &&
    'senderId' in newerRow &&
    newerRow.senderId === message.senderId &&
    isSameDay(newerRow.createdAt, message.createdAt) &&
    differenceInMinutes(newerRow.createdAt, message.createdAt) < MAX_GROUP_INTERVAL_MINUTES
  );
}

function DaySeparator({ timestamp }: { timestamp: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dayCount = differenceInCalendarDays(new Date(), timestamp);
  return (
    <Text role="heading" variant="tag" color="tertiary" className="py-3 text-center">
      {[t('chat.today'), t('chat.yesterday')][dayCount] ?? formatDate(timestamp)}
    </Text>
  );
}

function Introduction({ otherMember }: Pick<MessageListProps, 'otherMember'>) {
  const { t } = useTranslation();
  const name = useAuthorName()(otherMember);
  return (
    <View className="items-center gap-1.5 px-8 py-6">
      <AuthorAvatar author={otherMember} size={64} />
      <Text variant="rowTitle" className="mt-1 text-center">
        {t('chat.introduction', { name })}
      </Text>
      <Text variant="caption" color="tertiary" className="text-center">
        {t('chat.safetyHint')}
      </Text>
    </View>
  );
}

/** Inverted: row 0 is the newest and stays above the input when the keyboard opens. */
export function MessageList({ messages, nextPage, outbox, otherMember }: MessageListProps) {
  const list = useRef<FlatList<Row>>(null);
  const rows: Row[] = [...[...outbox.entries].reverse(), ...messages];
  const newestEntry = outbox.entries.at(-1);
  const sendingId = newestEntry?.isSending && newestEntry.clientId;

  useEffect(() => {
    if (sendingId) list.current?.scrollToOffset({ offset: 0 });
  }, [sendingId]);

  function renderRow(row: Row, index: number) {
    const olderRow = rows[index + 1];
    const startsDay = olderRow ? !isSameDay(olderRow.createdAt, row.createdAt) : !nextPage;
    return (
      <View>
        {startsDay && <DaySeparator timestamp={row.createdAt} />}
        {'senderId' in row ? (
          <StoredMessage
            message={row}
            otherMember={otherMember}
            isLastInGroup={!isSameGroup(row, rows[index - 1])}
            isNewest={row === messages[0]}
          />
        ) : (
          <UnsentMessage entry={row} outbox={outbox} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      testID="message-list"
      inverted
      data={rows}
      // An own message keeps its key when the stored one replaces it.
      keyExtractor={(row) =>
        'senderId' in row && row.senderId === otherMember.id ? row.id : row.clientId
      }
      renderItem={({ item, index }) => renderRow(item, index)}
      ListFooterComponent={
        nextPage ? (
          <NextPageStatus nextPage={nextPage} />
        ) : (
          <Introduction otherMember={otherMember} />
        )
      }
      ListFooterComponentStyle={{ flexGrow: 1 }}
      onEndReached={nextPage?.hasFailed ? undefined : nextPage?.load}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingVertical: 8 }}
    />
  );
}
