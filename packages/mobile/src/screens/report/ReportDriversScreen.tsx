// Every driver's rides and duty time in the report's period.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DriverTotalsRow } from '../../components/report/DriverTotalsRow';
import { ReportEmptyState } from '../../components/report/ReportEmptyState';
import { useReport } from '../../hooks/organizer/useReport';
import { formatLocalizedDate, formatName } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/types';
import { SearchableListScreen } from '../organizer/SearchableListScreen';

export function ReportDriversScreen({
  route,
}: ScreenProps<'ReportDrivers'>): ReactNode {
  const { t } = useTranslation();
  const { date } = route.params;
  const { data: report, error, fetchStatus, refetch } = useReport(date);
  const periodTitle =
    date === null ? t('report.wholeEvent') : formatLocalizedDate(date);

  return (
    <SearchableListScreen
      title={t('report.drivers.title')}
      query={{ data: report?.drivers, error, fetchStatus, refetch }}
      getKey={driver => driver.membershipId}
      getSearchText={driver => formatName(driver.name)}
      getSectionTitle={() => periodTitle}
      renderRow={driver => <DriverTotalsRow driver={driver} />}
      emptyState={<ReportEmptyState isWholeEvent={date === null} />}
    />
  );
}
