// Hands a number to the dialer. A device without one, such as a tablet, shows the number instead.
import { useTranslation } from 'react-i18next';
import { useShowBanner } from '../context/BannerContext';
import { useDependencies } from '../context/DependenciesContext';

export function useOpenDialer(): (phone: string) => void {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const showBanner = useShowBanner();
  return phone =>
    void links.openDialer(phone).catch(() =>
      showBanner({
        tone: 'warning',
        title: t('chat.cannotCall'),
        body: phone,
      }),
    );
}
