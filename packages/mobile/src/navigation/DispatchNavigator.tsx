// The dispatch stack.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DispatchBoardScreen } from '../screens/dispatch/DispatchBoardScreen';
import { STACK_OPTIONS } from './stackOptions';

export type DispatchStackParams = {
  DispatchBoard: undefined;
};

const Stack = createNativeStackNavigator<DispatchStackParams>();

export function DispatchNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DispatchBoard" component={DispatchBoardScreen} />
    </Stack.Navigator>
  );
}
