// The text of a chat message in the current language.
import { i18next } from '.';
import type { Message } from '../services/api/types';

export function formatMessageText({
  body,
  quickReply,
}: Pick<Message, 'body' | 'quickReply'>): string {
  if (body === '') {
    return i18next.t('chat.messageDeleted');
  }
  return quickReply ? i18next.t(`chat.quickReplies.${quickReply}`) : body;
}
