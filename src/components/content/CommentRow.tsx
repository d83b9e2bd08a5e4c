import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '../../api/types';
import { AuthorLink } from './Author';
import { ContentMenuButton } from './ContentMenuButton';
import { StatusTag } from './StatusTag';
import type { ContentActionOptions } from './useContentActions';
import { usePostCaption } from './usePostCaption';

interface CommentRowProps extends Pick<ContentActionOptions, 'targetType' | 'onEdit' | 'onDelete'> {
  comment: Schemas['Reply'] | Schemas['Review'];
  children: ReactNode;
}

/** A reply or a review: its author and menu, above `children` aligned with the author's name. */
export function CommentRow({ comment, children, ...menuProps }: CommentRowProps) {
  const { id, author, status } = comment;
  const caption = usePostCaption(comment);
  return (
    <View className="gap-1 pb-3.5 pt-2">
      <View className="flex-row items-center justify-between pl-4 pr-1.5">
        <AuthorLink author={author} caption={caption} />
        <ContentMenuButton
          {...menuProps}
          targetId={id}
          author={author}
          isHidden={status === 'hidden'}
          color="tertiary"
        />
      </View>
      <View className="gap-1.5 pl-[62px] pr-4">
        {status === 'hidden' && (
          <View className="flex-row">
            <StatusTag status={status} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
