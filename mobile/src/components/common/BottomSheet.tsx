import { useContext, type ComponentProps } from 'react';
import { Modal } from 'react-native';
import { CoverContext } from './coverContext';
import SheetPanel from './SheetPanel';

type Props = ComponentProps<typeof SheetPanel> & { isVisible: boolean };

/** The children unmount while the app is locked: keep form state outside them. */
export default function BottomSheet({ isVisible, ...panelProps }: Props) {
  const isCovered = useContext(CoverContext);
  if (!isVisible || isCovered) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
