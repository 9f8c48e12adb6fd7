// The first screen of the rider stack.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { EventHomeHeader } from '../shared/EventHomeHeader';

export function RiderHomeScreen(): ReactNode {
  return <Screen header={<EventHomeHeader />}>{null}</Screen>;
}
