// Opens Settings from a home screen.
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';

type SettingsButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant'>;

export function SettingsButton({ variant }: SettingsButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Settings}
      label={t('settings.title')}
      variant={variant}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
