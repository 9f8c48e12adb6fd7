// A vehicle's driver, whom a dispatcher can call or take off duty.
import Power from 'lucide-react-native/icons/power';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { SectionHeading } from '../../../components/lists/SectionHeading';
import { ContactRow } from '../../../components/ride/ContactRow';
import { usePhotoSource } from '../../../hooks/account/usePhotos';
import { useDrivers } from '../../../hooks/dispatch/useDrivers';
import { useEndDriverDuty } from '../../../hooks/dispatch/useVehicleDispatch';
import { useEventClock } from '../../../hooks/useEventClock';
import { useOpenDialer } from '../../../hooks/useOpenDialer';
import { formatDayAndTime, formatName } from '../../../i18n/formats';
import type { Person } from '../../../services/api/types';
import { ConfirmActionSheet } from '../ConfirmActionSheet';

interface DriverSectionProps {
  driver: Person;
  /** False for the default driver of a vehicle without a duty session. */
  isOnDuty: boolean;
}

export function DriverSection({
  driver,
  isOnDuty,
}: DriverSectionProps): ReactNode {
  const { t } = useTranslation();
  const clock = useEventClock();
  const openDialer = useOpenDialer();
  const photoSource = usePhotoSource(driver.photoId);
  const [isEndingDuty, setIsEndingDuty] = useState(false);
  const { phone, dutyStartedAt } =
    useDrivers().data?.find(
      ({ membershipId }) => membershipId === driver.membershipId,
    ) ?? {};
  const dutyText = dutyStartedAt
    ? t('dispatch.vehicle.dutyStart', {
        time: formatDayAndTime(dutyStartedAt, clock),
      })
    : t('dispatch.onDuty');

  return (
    <>
      <SectionHeading title={t('people.roles.driver')} />
      <Card>
        <ContactRow
          name={formatName(driver.name)}
          avatarSource={photoSource}
          subtitle={isOnDuty ? dutyText : t('dispatch.vehicle.defaultDriver')}
          onCall={phone ? () => openDialer(phone) : undefined}
        />
        {isOnDuty && (
          <Button
            variant="neutral"
            size="small"
            icon={Power}
            label={t('dispatch.endDuty.action')}
            onPress={() => setIsEndingDuty(true)}
          />
        )}
      </Card>
      {isEndingDuty && (
        <EndDutySheet driver={driver} onClose={() => setIsEndingDuty(false)} />
      )}
    </>
  );
}

function EndDutySheet({
  driver,
  onClose,
}: {
  driver: Person;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const mutation = useEndDriverDuty(driver.membershipId);
  return (
    <ConfirmActionSheet
      isDestructive
      icon={Power}
      title={t('dispatch.endDuty.title')}
      body={t('dispatch.endDuty.body', { name: formatName(driver.name) })}
      confirmLabel={t('dispatch.endDuty.action')}
      mutation={mutation}
      onClose={onClose}
    />
  );
}
