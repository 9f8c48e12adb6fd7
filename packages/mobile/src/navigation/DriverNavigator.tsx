// The driver stack.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DriverHomeScreen } from '../screens/driver/DriverHomeScreen';
import { STACK_OPTIONS } from './stackOptions';

export type DriverStackParams = {
  DriverHome: undefined;
};

const Stack = createNativeStackNavigator<DriverStackParams>();

export function DriverNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DriverHome" component={DriverHomeScreen} />
    </Stack.Navigator>
  );
}
