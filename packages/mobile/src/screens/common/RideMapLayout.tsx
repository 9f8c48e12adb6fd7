// The frame of each role's ride screen: the ride's map, Back, and the sheet.
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { MapSheetLayout } from '../../components/map/MapSheetLayout';
import type { Ride } from '../../services/api/types';
import { RideMap } from './RideMap';

interface RideMapLayoutProps extends Omit<
  ComponentProps<typeof MapSheetLayout>,
  'renderMap' | 'topLeading'
> {
  ride: Ride;
}

export function RideMapLayout({
  ride,
  ...layoutProps
}: RideMapLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <MapSheetLayout
      // A notification opens another ride in the same screen, which must not keep its state.
      key={ride.id}
      renderMap={padding => <RideMap ride={ride} padding={padding} />}
      topLeading={
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant="floating"
          onPress={() => navigation.goBack()}
        />
      }
      {...layoutProps}
    />
  );
}
