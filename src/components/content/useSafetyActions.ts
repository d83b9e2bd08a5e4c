import { useTranslation } from 'react-i18next';
import {
  useCreateDecisionMutation,
  useSetMemberBannedMutation,
  useSetMemberBlockedMutation,
} from '../../api/content';
import { useConfirmation } from '../sheets/useConfirmation';
import { useToast } from '../Toast';
import type { ReportTarget } from './useReportSheet';

interface Member {
  id: string;
  displayName: string;
}

/** Each action asks first where it restricts someone, and rejects when its request fails. */
export function useSafetyActions() {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const [setMemberBlocked] = useSetMemberBlockedMutation();
  const [setMemberBanned] = useSetMemberBannedMutation();
  const [createDecision] = useCreateDecisionMutation();

  function confirmRestriction(kind: 'block' | 'ban', name: string) {
    return askConfirmation({
      title: t(`content.${kind}.title`, { name }),
      message: t(`content.${kind}.message`),
      confirmLabel: t(`content.${kind}.apply`),
      isDestructive: true,
    });
  }

  async function setBlocked({ id, displayName: name }: Member, isBlocked: boolean) {
    if (isBlocked && !(await confirmRestriction('block', name))) return;
    await setMemberBlocked({ userId: id, isBlocked }).unwrap();
    showToast({
      message: t(isBlocked ? 'content.block.applied' : 'content.block.lifted', { name }),
    });
  }

  async function setBanned({ id, displayName: name }: Member, isBanned: boolean) {
    if (isBanned && !(await confirmRestriction('ban', name))) return;
    await setMemberBanned({ userId: id, isBanned }).unwrap();
    showToast({ message: t(isBanned ? 'content.ban.applied' : 'content.ban.lifted', { name }) });
  }

  async function submitDecision(target: ReportTarget, decision: 'hide' | 'restore') {
    await createDecision({ ...target, decision }).unwrap();
    showToast({ message: t(`content.decided.${decision}`) });
  }

  return { setBlocked, setBanned, submitDecision };
}
