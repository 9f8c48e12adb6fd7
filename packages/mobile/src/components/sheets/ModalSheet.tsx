// A sheet that slides in over the screen. To stack two, render the second among the children of the first.
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal } from 'react-native';
import { useCanPresentModal } from '../../hooks/ui/useCanPresentModal';
import { ModalSheetPanel, type ModalSheetPanelProps } from './ModalSheetPanel';

interface ModalSheetProps extends ModalSheetPanelProps {
  isVisible: boolean;
}

export function ModalSheet({
  isVisible,
  ...panelProps
}: ModalSheetProps): ReactNode {
  return isVisible ? <OpenModalSheet {...panelProps} /> : null;
}

function OpenModalSheet(panelProps: ModalSheetPanelProps): ReactNode {
  // The panel avoids only a keyboard that opens after it has mounted.
  useEffect(() => Keyboard.dismiss(), []);

  if (!useCanPresentModal()) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      <ModalSheetPanel {...panelProps} />
    </Modal>
  );
}
