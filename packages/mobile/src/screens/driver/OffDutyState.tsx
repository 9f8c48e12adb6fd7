// Says why a driver who is off duty has no rides, and offers to start duty.
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { DutyFlow } from '../../hooks/driver/useDutyFlow';

export function OffDutyState({ flow }: { flow: DutyFlow }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon={Coffee}
      title={t('driver.lists.offDutyTitle')}
      body={t('driver.lists.offDutyBody')}
      action={{
        label: t('driver.duty.start'),
        isLoading: flow.step?.name === 'submitting',
        onPress: flow.requestStart,
      }}
    />
  );
}
