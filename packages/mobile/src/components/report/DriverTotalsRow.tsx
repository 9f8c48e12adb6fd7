// A driver's rides and duty time.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatName } from '../../i18n/formats';
import type { ReportDriver } from '../../services/api/types';
import { formatSeconds } from './reportFormats';
import { RideCountRow } from './RideCountRow';

export function DriverTotalsRow({
  driver,
}: {
  driver: ReportDriver;
}): ReactNode {
  const { t } = useTranslation();
  const duration = formatSeconds(driver.dutySeconds);
  return (
    <RideCountRow
      title={formatName(driver.name)}
      subtitle={
        driver.dutySeconds > 0
          ? t('report.drivers.onDuty', { duration })
          : t('report.drivers.noDuty')
      }
      rideCount={driver.rideCount}
    />
  );
}
