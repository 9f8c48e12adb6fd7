// A ride's rider with their note, and its driver.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PlateBadge } from '../../../components/ride/PlateBadge';
import { RideNote } from '../../../components/ride/RideNote';
import type { Ride } from '../../../services/api/types';
import { RideContactRow } from '../../common/RideContactRow';

export function RidePeople({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <RideContactRow
        ride={ride}
        contact={ride.rider}
        subtitle={[t('people.roles.rider'), ...ride.riderGroupNames].join(
          ' · ',
        )}
      />
      <RideNote note={ride.note} />
      {ride.vehicle && (
        <RideContactRow
          ride={ride}
          contact={ride.driver}
          hasChatButton={false}
          subtitle={<PlateBadge plate={ride.vehicle.plate} />}
        />
      )}
    </>
  );
}
