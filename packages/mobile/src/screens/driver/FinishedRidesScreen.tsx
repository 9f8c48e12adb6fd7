// The driver's finished rides, today's first. Their chat stays open for a day, also past midnight.
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useEventClock } from '../../hooks/useEventClock';
import { FinishedRideListScreen } from '../common/FinishedRideListScreen';
import { FinishedRideRow } from './FinishedRideRow';

export function FinishedRidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useEventClock();

  return (
    <FinishedRideListScreen
      title={t('driver.lists.finished')}
      renderRow={ride => <FinishedRideRow ride={ride} timezone={timezone} />}
      emptyState={
        <EmptyState
          icon={ListChecks}
          title={t('driver.lists.noFinishedTitle')}
          body={t('driver.lists.noFinishedBody')}
        />
      }
    />
  );
}
