// The chat of one ride, for its rider, its driver and the dispatchers.
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { EmptyState } from '../../components/feedback/EmptyState';
import { isReadableRide } from '../../helpers/rides';
import { useRide } from '../../hooks/rides/useRides';
import type { ScreenProps } from '../../navigation/types';
import { QueryContent } from '../common/QueryContent';
import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatThreadList } from './ChatThreadList';

export function ChatScreen({
  navigation,
  route,
}: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation();
  const rideQuery = useRide(route.params.rideId);
  const ride = rideQuery.data;

  if (ride === undefined || !isReadableRide(ride)) {
    return (
      <Screen
        header={
          <ScreenHeader
            title={t('chat.title')}
            onBack={() => navigation.goBack()}
          />
        }
      >
        <QueryContent query={rideQuery} skeleton={<ChatSkeleton />}>
          {() => (
            <EmptyState
              icon={MessageCircleOff}
              title={t('chat.unavailable')}
              body={t('errors.not_ride_driver')}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen
      key={ride.id}
      isPadded={false}
      header={<ChatHeader ride={ride} />}
      footer={<ChatComposer ride={ride} />}
    >
      <ChatThreadList ride={ride} />
    </Screen>
  );
}
