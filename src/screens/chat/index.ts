import { ChatScreen } from './ChatScreen';
import { ConversationsScreen } from './ConversationsScreen';

export const chatScreens = {
  Conversations: ConversationsScreen,
  Chat: ChatScreen,
};
