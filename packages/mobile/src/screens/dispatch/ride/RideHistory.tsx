// Who changed a ride, how and when, oldest first.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HistoryEntry } from '../../../components/dispatch/HistoryEntry';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { useRideHistory } from '../../../hooks/dispatch/useRideDispatch';
import { useEventClock } from '../../../hooks/useEventClock';
import { formatDayAndTime } from '../../../i18n/formats';
import type { Ride } from '../../../services/api/types';
import { QueryContent } from '../../common/QueryContent';

export function RideHistory({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const clock = useEventClock();
  const historyQuery = useRideHistory(ride);

  return (
    <>
      <SectionHeading title={t('dispatch.history.title')} />
      <QueryContent
        query={historyQuery}
        skeleton={<ListSkeleton rowCount={2} isGrouped={false} />}
        isCompact
      >
        {entries => (
          <View role="list">
            {entries.map((entry, index) => (
              <HistoryEntry
                key={entry.version}
                entry={entry}
                timeText={formatDayAndTime(entry.occurredAt, clock)}
                isLast={index === entries.length - 1}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </>
  );
}
