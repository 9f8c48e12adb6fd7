// The rider's note. An empty note renders nothing.
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { Notice } from '../feedback/Notice';

export function RideNote({ note }: { note: string }): ReactNode {
  return (
    note !== '' && <Notice tone="neutral" icon={StickyNote} message={note} />
  );
}
