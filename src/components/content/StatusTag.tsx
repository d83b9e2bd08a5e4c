import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Tag } from '../Tag';

/** Renders nothing for content in its ordinary state. */
export function StatusTag({ status }: { status: Schemas['ContentStatus'] }) {
  const { t } = useTranslation();
  if (status !== 'hidden' && status !== 'closed' && status !== 'sold') return null;
  return (
    <Tag
      tone={status === 'hidden' ? 'danger' : 'warning'}
      label={t(`content.statuses.${status}`)}
    />
  );
}
