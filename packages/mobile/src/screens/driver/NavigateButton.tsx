// Hands the next stop to the phone's maps app.
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/map/FloatingButton';
import { useShowBanner } from '../../context/BannerContext';
import { useDependencies } from '../../context/DependenciesContext';
import type { Stop } from '../../services/api/types';

export function NavigateButton({ stop }: { stop: Stop }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showBanner = useShowBanner();

  function handlePress(): void {
    links.openDirections(stop).catch(() =>
      showBanner({
        icon: Navigation,
        tone: 'danger',
        title: t('driver.ride.navigationFailed'),
      }),
    );
  }

  return (
    <FloatingButton
      icon={Navigation}
      color="primary"
      label={t('driver.ride.navigate')}
      onPress={handlePress}
    />
  );
}
