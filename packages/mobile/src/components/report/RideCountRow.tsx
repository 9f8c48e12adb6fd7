// A row that ends in a number of rides. Screen readers read it as one element.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common/AppText';
import { ListRow } from '../lists/ListRow';
import { formatCount } from './reportFormats';

interface RideCountRowProps {
  title: string;
  subtitle: string;
  rideCount: number;
}

export function RideCountRow({
  title,
  subtitle,
  rideCount,
}: RideCountRowProps): ReactNode {
  const { t } = useTranslation();
  const ridesText = t('report.rideCount', { count: rideCount });
  return (
    <View accessible aria-label={`${title}: ${ridesText}, ${subtitle}`}>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <AppText variant="bodyStrong">{formatCount(rideCount)}</AppText>
        }
      />
    </View>
  );
}
