// The rider's switch that shares their location for one ride.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/common/Notice';
import { SwitchRow } from '../../components/common/SwitchRow';
import { useDependencies } from '../../context/DependenciesContext';
import {
  useLocationStatus,
  useSetLocationSharing,
} from '../../hooks/useDeviceLocation';
import { useIsOffline } from '../../hooks/useSocket';
import { describeError } from '../../services/api/errorMessages';
import type { Ride } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';

export function ShareLocationRow({ ride }: { ride: Ride }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { links } = useDependencies();
  const isOffline = useIsOffline();
  const status = useLocationStatus();
  const setSharing = useSetLocationSharing(ride.id);
  const hasWatchFailed = status === 'denied' || status === 'unavailable';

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
      {setSharing.error && (
        <Notice tone="danger" message={describeError(setSharing.error)} />
      )}
      {ride.shareLocation && hasWatchFailed && (
        <Notice
          tone="warning"
          message={t(`location.share.${status}`)}
          action={{
            label: t('location.share.openSettings'),
            onPress: () => void links.openSystemSettings(),
          }}
          actionPlacement="beneath"
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
}));
