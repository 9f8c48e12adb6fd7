// The driver's open rides, and the way to those finished today.
import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useDuty } from '../../hooks/driver/useDuty';
import { DriverHomeTab, type RideTabProps } from './DriverHomeTab';
import { OffDutyState } from './OffDutyState';

export function AssignedRidesScreen(props: RideTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnDuty = !!useDuty().data?.startedAt;

  return (
    <DriverHomeTab
      {...props}
      emptyState={
        isOnDuty ? (
          <EmptyState
            isCompact
            icon={ClipboardCheck}
            title={t('driver.lists.noAssignedTitle')}
            body={t('driver.lists.noAssignedBody')}
            action={{
              label: t('driver.lists.showAvailable'),
              onPress: () =>
                navigation.navigate('DriverHome', { screen: 'Available' }),
            }}
          />
        ) : (
          <OffDutyState flow={props.dutyFlow} />
        )
      }
      listFooter={
        <RowGroup>
          <ListRow
            icon={ListChecks}
            title={t('driver.lists.finished')}
            onPress={() => navigation.navigate('DriverFinishedRides')}
          />
        </RowGroup>
      }
    />
  );
}
