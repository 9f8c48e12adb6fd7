// Asks before an action that is hard to undo, or explains why one is blocked.
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/tones';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { FieldError } from '../inputs/FieldError';
import { ModalSheet } from './ModalSheet';

export interface ConfirmSheetProps {
  isVisible: boolean;
  icon?: LucideIcon;
  /** Colours the icon. Defaults to danger when destructive, otherwise warning. */
  tone?: Tone;
  title: string;
  body?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows a spinner and keeps the sheet open. */
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  /** Shown beneath the body, for example a reason field. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'danger' : 'warning',
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isLoading = false,
  isConfirmDisabled,
  error,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  const handleClose = () => {
    if (!isLoading) {
      onCancel();
    }
  };

  return (
    <ModalSheet
      isVisible={isVisible}
      onClose={handleClose}
      title={title}
      illustration={
        icon && <IconTile icon={icon} tone={tone} size="medium" isRound />
      }
      footer={
        <>
          <FieldError message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </>
      }
    >
      {!!body && <AppText color="textSecondary">{body}</AppText>}
      {children}
    </ModalSheet>
  );
}
