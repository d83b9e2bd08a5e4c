import { ActionLogScreen } from './ActionLogScreen';
import { BannedMembersScreen } from './BannedMembersScreen';
import { ModerationScreen } from './ModerationScreen';
import { ReportQueueScreen } from './ReportQueueScreen';

export const moderationScreens = {
  Moderation: ModerationScreen,
  ReportQueue: ReportQueueScreen,
  BannedMembers: BannedMembersScreen,
  ActionLog: ActionLogScreen,
};
