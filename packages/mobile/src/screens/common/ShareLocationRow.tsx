// The rider's switch that shares their location for one ride.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { useIsOffline } from '../../hooks/connection/useSocket';
import { useSetLocationSharing } from '../../hooks/location/useDeviceLocation';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { ErrorNotice } from './ErrorNotice';
import { LocationFailureNotice } from './LocationFailureNotice';

export function ShareLocationRow({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setSharing = useSetLocationSharing(ride.id);

  function handleChange(shareLocation: boolean): void {
    if (!setSharing.isPending) {
      setSharing.mutate(shareLocation);
    }
  }

  return (
    <View style={styles.container}>
      <SwitchRow
        title={t('location.share.title')}
        subtitle={t(
          isOffline ? 'location.share.offline' : 'location.share.hint',
        )}
        value={setSharing.isPending ? setSharing.variables : ride.shareLocation}
        onChange={handleChange}
        isDisabled={isOffline}
      />
      <ErrorNotice error={setSharing.error} />
      {ride.shareLocation && <LocationFailureNotice />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
}));
