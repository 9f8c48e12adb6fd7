// The first screen of the dispatch stack.
import type { ReactNode } from 'react';
import { Screen } from '../../components/common/Screen';
import { EventHomeHeader } from '../shared/EventHomeHeader';

export function DispatchBoardScreen(): ReactNode {
  return <Screen header={<EventHomeHeader />}>{null}</Screen>;
}
