// Opens the import from a list's header, or from its empty state.
import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/common/Button';
import { TextButton } from '../../components/common/TextButton';
import type { ImportKind } from '../../services/api/types';

export function useImportAction(kind: ImportKind): ButtonProps {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    icon: FileUp,
    variant: 'tinted',
    label: t('imports.fromFile'),
    onPress: () => navigation.navigate('Import', { kind }),
  };
}

export function ImportButton({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useTranslation();
  const { onPress } = useImportAction(kind);
  return <TextButton label={t('imports.open')} onPress={onPress} />;
}
