// The first screen of the organizer stack.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { EventHomeHeader } from '../shared/EventHomeHeader';

export function OrganizerMenuScreen(): ReactNode {
  return <Screen header={<EventHomeHeader />}>{null}</Screen>;
}
