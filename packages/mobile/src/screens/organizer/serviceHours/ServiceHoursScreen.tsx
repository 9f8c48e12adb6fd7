// The event's service hours, one row a day.
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Pill } from '../../../components/common/Pill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ListRow } from '../../../components/lists/ListRow';
import { useMembership } from '../../../context/ActiveEventContext';
import { formatPeriodEnd } from '../../../helpers/eventTime';
import { addDaysWithoutService } from '../../../helpers/organizer/eventSetup';
import { useServiceDays } from '../../../hooks/organizer/useServiceDays';
import { formatLocalizedDate } from '../../../i18n/formats';
import type { ScreenProps } from '../../../navigation/types';
import type { ClockWindow, ServiceDay } from '../../../services/api/types';
import { ListScreen } from '../../common/ListScreen';

export function ServiceHoursScreen({
  navigation,
}: ScreenProps<'ServiceHours'>): ReactNode {
  const { t } = useTranslation();
  const { event } = useMembership();
  const { data: days, error, fetchStatus, refetch } = useServiceDays();
  const data = days && addDaysWithoutService(event, days);
  const addAction = {
    icon: Plus,
    label: t('organizer.serviceHours.add'),
    onPress: () => navigation.navigate('ServiceDayForm'),
  };

  function getSectionTitle({ date }: ServiceDay): string {
    if (date < event.startDate) {
      return t('organizer.serviceHours.beforeEvent');
    }
    return date > event.endDate
      ? t('organizer.serviceHours.afterEvent')
      : t('organizer.serviceHours.duringEvent');
  }

  function formatWindow({ start, end: endTime }: ClockWindow): string {
    const end = formatPeriodEnd(endTime);
    return end <= start
      ? t('organizer.serviceHours.overnightWindow', { start, end })
      : `${start}–${end}`;
  }

  return (
    <ListScreen
      title={t('organizer.serviceHours.title')}
      query={{ data, error, fetchStatus, refetch }}
      getKey={day => day.date}
      getSectionTitle={getSectionTitle}
      renderRow={({ date, windows }) => (
        <ListRow
          title={formatLocalizedDate(date)}
          subtitle={windows.map(formatWindow).join(' · ')}
          trailing={
            windows.length === 0 && (
              <Pill
                tone="warning"
                label={t('organizer.serviceHours.noService')}
              />
            )
          }
          onPress={() => navigation.navigate('ServiceDayForm', { date })}
        />
      )}
      emptyState={
        <EmptyState
          icon={Clock}
          title={t('organizer.serviceHours.emptyTitle')}
          body={t('organizer.serviceHours.emptyBody')}
          action={addAction}
        />
      }
      footer={<Button {...addAction} />}
    />
  );
}
