// A day or an event without rides and duty.
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../common/Button';
import { EmptyState } from '../feedback/EmptyState';

interface ReportEmptyStateProps {
  isWholeEvent: boolean;
  action?: ButtonProps;
}

export function ReportEmptyState({
  isWholeEvent,
  action,
}: ReportEmptyStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t(
        isWholeEvent ? 'report.emptyEventTitle' : 'report.emptyDayTitle',
      )}
      body={t('report.emptyBody')}
      action={action}
    />
  );
}
