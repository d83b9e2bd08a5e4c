import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { useMemberAction } from '../../hooks/useMemberAction';
import { useCurrentUser } from '../../store/hooks';
import type { MenuAction } from '../sheets/useActionMenu';
import { useDeleteAction } from './useDeleteAction';
import { useReportSheet, type ReportTarget } from './useReportSheet';
import { useSafetyActions } from './useSafetyActions';

export interface ContentActionOptions extends ReportTarget {
  author: Schemas['Author'];
  isHidden: boolean;
  onEdit?: () => void;
  /** Runs after the author confirms. Rejects with the request's error, as `unwrap()` does. */
  onDelete?: () => Promise<unknown>;
  /** Replaces the confirmation's text, where a deletion removes more than the post. */
  deletionMessage?: string;
  /** Further actions of the author, such as closing a job. */
  authorActions?: MenuAction[];
}

/** The menu of a post: edit and delete for its author, report and block for others, and moderation. */
export function useContentActions(options: ContentActionOptions): MenuAction[] {
  const { author, isHidden, onEdit, onDelete, authorActions = [], targetType, targetId } = options;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const runMemberAction = useMemberAction();
  const deleteAction = useDeleteAction(onDelete, options.deletionMessage);
  const openReportSheet = useReportSheet();
  const { setBlocked, submitDecision } = useSafetyActions();
  const target = { targetType, targetId };
  const isAuthor = user?.id === author.id;

  const actions: MenuAction[] = [];
  if (isAuthor) {
    if (onEdit) actions.push({ label: t('common.edit'), icon: Pencil, onPress: onEdit });
    actions.push(...authorActions);
  } else {
    const label = t('content.report.title');
    actions.push({ label, icon: Flag, onPress: () => openReportSheet(target) });
  }
  if (!isAuthor && !author.isDeleted) {
    const label = t('content.block.action', { name: author.displayName });
    actions.push({ label, icon: UserRoundX, onPress: () => setBlocked(author, true) });
  }
  if (user?.role === 'moderator') {
    const decision = isHidden ? 'restore' : 'hide';
    actions.push({
      label: t(`content.decisions.${decision}`),
      icon: isHidden ? Eye : EyeOff,
      onPress: () => submitDecision(target, decision),
    });
  }
  if (isAuthor && onDelete) actions.push(deleteAction);

  return actions.map((action) => ({ ...action, onPress: () => runMemberAction(action.onPress) }));
}
