import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';

export function usePostCaption(post: { createdAt: string; editedAt: string | null }): string {
  const { t } = useTranslation();
  const time = useFormatters().formatRelativeTime(post.createdAt);
  return post.editedAt ? `${time} · ${t('content.edited')}` : time;
}
