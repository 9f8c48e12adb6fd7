// How transport performed on a day or over the whole event.
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DaySelector } from '../../components/dispatch/DaySelector';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { ReportEmptyState } from '../../components/report/ReportEmptyState';
import { ReportSections } from '../../components/report/ReportSections';
import { ReportSkeleton } from '../../components/report/ReportSkeleton';
import { useMembership } from '../../context/ActiveEventContext';
import { useReport } from '../../hooks/organizer/useReport';
import { usePullToRefresh } from '../../hooks/ui/usePullToRefresh';
import { useEventClock } from '../../hooks/useEventClock';
import type { ScreenProps } from '../../navigation/types';
import type { Report } from '../../services/api/types';
import { QueryContent } from '../common/QueryContent';
import { ExportSheet } from './ExportSheet';

export function ReportScreen({ navigation }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { endDate } = useMembership().event;
  const { timezone, today } = useEventClock();
  const hasEnded = today > endDate;
  const [isWholeEvent, setIsWholeEvent] = useState(hasEnded);
  const [selectedDate, setSelectedDate] = useState(hasEnded ? endDate : today);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const date = isWholeEvent ? null : selectedDate;
  const query = useReport(date);
  const refresh = usePullToRefresh(query.refetch);
  const wholeEventAction = {
    label: t('report.showWholeEvent'),
    onPress: () => setIsWholeEvent(true),
  };

  return (
    <Screen
      isScrollable
      {...refresh}
      header={
        <ScreenHeader
          title={t('report.title')}
          onBack={() => navigation.goBack()}
          trailing={
            <IconButton
              icon={Share}
              label={t('report.exports.title')}
              onPress={() => setIsExportOpen(true)}
            />
          }
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('report.period')}
        options={[
          { value: 'day', label: t('report.byDay') },
          { value: 'event', label: t('report.wholeEvent') },
        ]}
        value={isWholeEvent ? 'event' : 'day'}
        onChange={period => setIsWholeEvent(period === 'event')}
      />
      {date !== null && (
        <DaySelector date={date} today={today} onChange={setSelectedDate} />
      )}
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {report =>
          isEmptyReport(report) ? (
            <ReportEmptyState
              isWholeEvent={isWholeEvent}
              action={isWholeEvent ? undefined : wholeEventAction}
            />
          ) : (
            <ReportSections
              key={date}
              report={report}
              timezone={timezone}
              onShowAllDrivers={() =>
                navigation.navigate('ReportDrivers', { date })
              }
            />
          )
        }
      </QueryContent>
      {isExportOpen && <ExportSheet onClose={() => setIsExportOpen(false)} />}
    </Screen>
  );
}

/** Every ride that counts has a driver in `drivers`. */
function isEmptyReport({ drivers, totals }: Report): boolean {
  return drivers.length + totals.noShowCount + totals.cancelledCount === 0;
}
