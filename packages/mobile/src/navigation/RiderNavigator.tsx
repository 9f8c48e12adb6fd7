// The rider stack.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { RiderHomeScreen } from '../screens/rider/RiderHomeScreen';
import { STACK_OPTIONS } from './stackOptions';

export type RiderStackParams = {
  RiderHome: undefined;
};

const Stack = createNativeStackNavigator<RiderStackParams>();

export function RiderNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RiderHome" component={RiderHomeScreen} />
    </Stack.Navigator>
  );
}
