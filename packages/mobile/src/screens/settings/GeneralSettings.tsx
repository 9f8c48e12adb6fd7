// The settings that belong to the device: language, appearance and notifications.
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/feedback/Notice';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionHeading } from '../../components/lists/SectionHeading';
import { useDependencies } from '../../context/DependenciesContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useNotificationSetting } from '../../hooks/notifications/useNotificationSetting';
import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import { createStyles } from '../../theme/createStyles';
import { ChoiceRow } from './ChoiceRow';

export function GeneralSettings(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { links } = useDependencies();
  const { preferences, updatePreferences } = usePreferences();
  const notificationSetting = useNotificationSetting();

  return (
    <>
      <SectionHeading title={t('settings.general')} />
      <RowGroup>
        <ChoiceRow
          icon={Languages}
          title={t('settings.language')}
          options={[
            { value: 'device', label: t('settings.followDevice') },
            ...LANGUAGES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            })),
          ]}
          value={preferences.language}
          onChange={language => updatePreferences({ language })}
        />
        <ChoiceRow
          icon={Moon}
          title={t('settings.appearance')}
          options={[
            {
              value: 'device',
              label: t('settings.followDevice'),
              icon: Smartphone,
            },
            { value: 'light', label: t('settings.light'), icon: Sun },
            { value: 'dark', label: t('settings.dark'), icon: Moon },
          ]}
          value={preferences.appearance}
          onChange={appearance => updatePreferences({ appearance })}
        />
        <SwitchRow
          icon={Bell}
          title={t('settings.notifications')}
          value={notificationSetting.isEnabled}
          onChange={notificationSetting.setEnabled}
        />
      </RowGroup>
      {notificationSetting.isBlocked && (
        <Notice
          tone="warning"
          message={t('settings.notificationsBlocked')}
          actionPlacement="beneath"
          action={{
            label: t('settings.openSystemSettings'),
            onPress: () => void links.openSystemSettings(),
          }}
        />
      )}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t('settings.notificationsLimit')}
      </AppText>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footnote: { paddingHorizontal: spacing.xs },
}));
