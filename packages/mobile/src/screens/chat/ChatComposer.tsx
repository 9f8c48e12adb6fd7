// Quick replies and the message field, or the reason why the chat is read-only.
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageField } from '../../components/chat/MessageField';
import { Notice } from '../../components/feedback/Notice';
import { Chip } from '../../components/inputs/Chip';
import { ChipBar } from '../../components/inputs/ChipBar';
import { useMembership } from '../../context/ActiveEventContext';
import { useUserServices } from '../../context/SessionContext';
import { isChatWritable, listQuickReplies } from '../../helpers/chatThread';
import { useChatDraft } from '../../hooks/messages/useChatDraft';
import { useNow } from '../../hooks/ui/useNow';
import { inputLimits } from '../../services/api/formRules';
import type { QuickReply, Ride } from '../../services/api/types';

export function ChatComposer({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useUserServices();
  const [draft, saveDraft] = useChatDraft(ride.id);
  const quickReplies = listQuickReplies(ride, useMembership().role);
  const now = useNow();

  function queueMessage(body: string, quickReply: QuickReply | null): void {
    void queue.addOperation({ type: 'message', body, quickReply, ride });
  }

  function handleSend(text: string): void {
    queueMessage(text, null);
    saveDraft('');
  }

  if (!isChatWritable(ride, now)) {
    return (
      <Notice tone="neutral" icon={Lock} message={t('errors.chat_closed')} />
    );
  }
  return (
    <>
      {quickReplies.length > 0 && draft === '' && (
        <ChipBar>
          {quickReplies.map(quickReply => {
            const label = t(`chat.quickReplies.${quickReply}`);
            return (
              <Chip
                key={quickReply}
                label={label}
                onPress={() => queueMessage(label, quickReply)}
              />
            );
          })}
        </ChipBar>
      )}
      <MessageField
        value={draft}
        maxLength={inputLimits.MessageInput.body.maxLength}
        onChangeText={saveDraft}
        onSend={handleSend}
      />
    </>
  );
}
