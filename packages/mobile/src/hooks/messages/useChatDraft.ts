// The unsent text of a chat, which survives leaving the screen and restarting the app.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { useUserServices } from '../../context/SessionContext';
import { buildUserKey } from '../../services/storage';

export function useChatDraft(
  rideId: string,
): [draft: string, saveDraft: (text: string) => void] {
  const { userId } = useUserServices().session;
  const storageKey = buildUserKey(userId, `drafts/${rideId}`);
  const [draft, setDraft] = useState<string | null>(null);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then(storedText =>
      setDraft(typedText => typedText ?? storedText),
    );
  }, [storageKey]);

  function saveDraft(text: string): void {
    setDraft(text);
    void (text === ''
      ? AsyncStorage.removeItem(storageKey)
      : AsyncStorage.setItem(storageKey, text));
  }

  return [draft ?? '', saveDraft];
}
