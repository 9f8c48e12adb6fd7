// The user's settings.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useActiveEvent } from '../../context/ActiveEventContext';
import { useDependencies } from '../../context/DependenciesContext';
import { usePhotoSource } from '../../hooks/account/usePhotos';
import { formatName } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { GeneralSettings } from './GeneralSettings';
import { PrivacySettings } from './PrivacySettings';
import { SignOutButton } from './SignOutButton';

export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { appVersion } = useDependencies();
  const { user } = useActiveEvent().account;
  const photoSource = usePhotoSource(user.photoId);
  const name = formatName(user.displayName);

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={t('settings.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <RowGroup>
        <ListRow
          title={name}
          subtitle={t('settings.profile.summary')}
          leading={
            <View style={styles.avatar}>
              <Avatar
                name={name}
                source={photoSource}
                size={56}
                tone="primary"
              />
            </View>
          }
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <GeneralSettings />
      <PrivacySettings />
      <View style={styles.footer}>
        <SignOutButton />
        <AppText variant="caption" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: appVersion })}
        </AppText>
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  avatar: { paddingVertical: spacing.lg },
  footer: { gap: spacing.md, marginTop: spacing.md },
  version: { textAlign: 'center' },
}));
