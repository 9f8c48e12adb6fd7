// A loaded report: totals, chart, routes, the first drivers, and the definitions.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getTimezoneCity } from '../../helpers/eventTime';
import type { Report } from '../../services/api/types';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { SectionHeading } from '../lists/SectionHeading';
import { DriverTotalsRow } from './DriverTotalsRow';
import { HourlyChart } from './HourlyChart';
import { formatCount, formatSeconds } from './reportFormats';
import { ReportMetrics } from './ReportMetrics';
import { RideCountRow } from './RideCountRow';

const MAX_DRIVER_ROW_COUNT = 5;
const DEFINED_TERMS = ['rides', 'wait', 'duty'] as const;

interface ReportSectionsProps {
  report: Report;
  timezone: string;
  onShowAllDrivers: () => void;
}

export function ReportSections({
  report: { totals, hourlyRideCounts, busiestRoutes, drivers },
  timezone,
  onShowAllDrivers,
}: ReportSectionsProps): ReactNode {
  const { t } = useTranslation();
  const city = getTimezoneCity(timezone);
  return (
    <>
      <ReportMetrics totals={totals} />
      {totals.rideCount > 0 && (
        <>
          <HourlyChart rideCounts={hourlyRideCounts} />
          <SectionHeading title={t('report.routes.title')} />
          <RowGroup>
            {busiestRoutes.map(route => (
              <RideCountRow
                key={`${route.fromStopId}/${route.toStopId}`}
                title={`${route.fromStopName} → ${route.toStopName}`}
                subtitle={t('report.routes.medianWait', {
                  duration: formatSeconds(route.medianWaitSeconds),
                })}
                rideCount={route.rideCount}
              />
            ))}
          </RowGroup>
        </>
      )}
      {drivers.length > 0 && (
        <>
          <SectionHeading title={t('report.drivers.title')} />
          <RowGroup>
            {drivers.slice(0, MAX_DRIVER_ROW_COUNT).map(driver => (
              <DriverTotalsRow key={driver.membershipId} driver={driver} />
            ))}
            {drivers.length > MAX_DRIVER_ROW_COUNT && (
              <ListRow
                title={t('report.drivers.showAll')}
                value={formatCount(drivers.length)}
                onPress={onShowAllDrivers}
              />
            )}
          </RowGroup>
        </>
      )}
      <SectionHeading title={t('report.definitions.title')} />
      <Card>
        {DEFINED_TERMS.map(term => (
          <AppText key={term} variant="secondary" color="textSecondary">
            {t(`report.definitions.${term}`, { city })}
          </AppText>
        ))}
      </Card>
    </>
  );
}
