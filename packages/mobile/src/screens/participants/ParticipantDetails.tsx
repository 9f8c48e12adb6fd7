// A participant's groups and contact details, and the account that joined as them.
import CircleUser from 'lucide-react-native/icons/circle-user';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Shield from 'lucide-react-native/icons/shield';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useOpenDialer } from '../../hooks/useOpenDialer';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import type { ParticipantDetail } from '../../services/api/types';

export function ParticipantDetails({
  participant,
}: {
  participant: ParticipantDetail;
}): ReactNode {
  const { t } = useTranslation();
  const openDialer = useOpenDialer();
  const { email, groups, locale, user } = participant;
  const phone = user?.phone ?? participant.phone;
  const groupNames = groups.map(group => group.name).join(', ');
  const account = [user?.displayName, user?.email].filter(Boolean).join('\n');

  return (
    <RowGroup>
      <ListRow
        icon={Shield}
        title={t('participants.fields.groups')}
        subtitle={groupNames || t('participants.noGroups')}
      />
      {email !== null && (
        <ListRow
          icon={Mail}
          title={t('participants.fields.email')}
          subtitle={email}
        />
      )}
      {user === null && (
        <ListRow
          icon={Languages}
          title={t('participants.fields.locale')}
          subtitle={LANGUAGE_NAMES[locale]}
        />
      )}
      {phone !== null && (
        <ListRow
          icon={Phone}
          title={t('participants.fields.phone')}
          subtitle={phone}
          accessibilityLabel={t('participants.detail.call', { phone })}
          onPress={() => openDialer(phone)}
        />
      )}
      {account !== '' && (
        <ListRow
          icon={CircleUser}
          title={t('participants.fields.account')}
          subtitle={account}
        />
      )}
    </RowGroup>
  );
}
