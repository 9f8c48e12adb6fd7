// The location sharing default, and the way to data deletion.
import { useNavigation } from '@react-navigation/native';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useDependencies } from '../../context/DependenciesContext';
import { useSetLocationDefault } from '../../hooks/account/useAccountSettings';
import { ErrorNotice } from '../common/ErrorNotice';
import { formatDeletionTime } from './formatDeletionTime';

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deletionDueAt, shareLocationDefault } = useActiveEvent().account.user;
  const locationDefault = useSetLocationDefault();
  const { geolocation } = useDependencies();

  function handleLocationChange(isOn: boolean): void {
    locationDefault.mutate(isOn);
    if (isOn) {
      void geolocation.requestPermission();
    }
  }

  return (
    <>
      <SectionHeading title={t('settings.privacy')} />
      <RowGroup>
        <SwitchRow
          icon={Navigation}
          title={t('settings.shareLocation')}
          subtitle={t('settings.shareLocationHint')}
          value={
            locationDefault.isPending
              ? locationDefault.variables
              : shareLocationDefault
          }
          isDisabled={locationDefault.isPending}
          onChange={handleLocationChange}
        />
        <ListRow
          isDanger
          icon={Trash}
          title={t(
            deletionDueAt
              ? 'settings.deletion.requested'
              : 'settings.deletion.request',
          )}
          subtitle={
            deletionDueAt
              ? t(
                  'settings.deletion.dueDate',
                  formatDeletionTime(deletionDueAt),
                )
              : undefined
          }
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </RowGroup>
      <ErrorNotice error={locationDefault.error} />
    </>
  );
}
