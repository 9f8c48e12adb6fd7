// Chooses who receives an announcement: everyone, one role or one group.
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/inputs/SelectField';
import { OptionSheet, type Option } from '../../components/sheets/OptionSheet';
import { ROLES } from '../../helpers/roles';
import { useGroups } from '../../hooks/event/useGroups';
import type { AnnouncementInput } from '../../services/api/types';

export type Audience = Pick<AnnouncementInput, 'groupId' | 'role'>;

interface AudienceOption extends Option<string> {
  audience: Audience;
}

interface AudienceFieldProps {
  value: Audience;
  onChange: (audience: Audience) => void;
}

export function AudienceField({
  value,
  onChange,
}: AudienceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: groups = [], isError, refetch } = useGroups();
  const options: AudienceOption[] = [
    ...[null, ...ROLES].map(role => ({
      value: role ?? 'everyone',
      label: t(`announcements.audiences.${role ?? 'everyone'}`),
      audience: { role, groupId: null },
    })),
    ...groups.map(({ id, name, memberCount }) => ({
      value: id,
      label: name,
      subtitle: t('announcements.groupSize', { count: memberCount }),
      audience: { role: null, groupId: id },
    })),
  ];
  const optionsByKey = new Map(options.map(option => [option.value, option]));
  const selectedKey = value.groupId ?? value.role ?? 'everyone';

  function handleOpen(): void {
    setIsChoosing(true);
    if (isError) {
      void refetch();
    }
  }

  return (
    <>
      <SelectField
        label={t('announcements.audience')}
        value={optionsByKey.get(selectedKey)?.label}
        hint={isError ? t('announcements.groupsUnavailable') : undefined}
        onPress={handleOpen}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t('announcements.audience')}
        options={options}
        selectedValues={[selectedKey]}
        onSelect={key => onChange(optionsByKey.get(key)?.audience ?? value)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
