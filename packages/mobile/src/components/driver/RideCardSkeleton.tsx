// The shape of a driver's ride card while it loads.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../common/Card';
import { Skeleton } from '../feedback/Skeleton';

export function RideCardSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={t('common.loading')}>
      <Skeleton height={26} width="45%" />
      <Skeleton height={18} width="60%" />
      <Skeleton height={18} width="70%" />
      <Skeleton height={44} />
    </Card>
  );
}
