// The first screen of the driver stack.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { EventHomeHeader } from '../shared/EventHomeHeader';

export function DriverHomeScreen(): ReactNode {
  return <Screen header={<EventHomeHeader />}>{null}</Screen>;
}
