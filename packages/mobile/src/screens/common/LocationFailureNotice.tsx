// Says why the device reports no position, and leads to the system settings.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { useDependencies } from '../../context/DependenciesContext';
import { useLocationStatus } from '../../hooks/location/useDeviceLocation';

export function LocationFailureNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const status = useLocationStatus();

  return (
    (status === 'denied' || status === 'unavailable') && (
      <Notice
        tone="warning"
        message={t(`location.share.${status}`)}
        action={{
          label: t('location.share.openSettings'),
          onPress: () => void links.openSystemSettings(),
        }}
        actionPlacement="beneath"
      />
    )
  );
}
