// The driver stack.
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DriverRideScreen } from '../screens/driver/DriverRideScreen';
import { FinishedRidesScreen } from '../screens/driver/FinishedRidesScreen';
import { RideActionProvider } from '../screens/driver/RideActionContext';
import { DriverTabNavigator, type DriverTabParams } from './DriverTabNavigator';
import { STACK_OPTIONS } from './stackOptions';

export type DriverStackParams = {
  DriverHome: NavigatorScreenParams<DriverTabParams> | undefined;
  DriverFinishedRides: undefined;
  RideDetail: { rideId: string };
};

const Stack = createNativeStackNavigator<DriverStackParams>();

export function DriverNavigator(): ReactNode {
  return (
    <RideActionProvider>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="DriverHome" component={DriverTabNavigator} />
        <Stack.Screen
          name="DriverFinishedRides"
          component={FinishedRidesScreen}
        />
        <Stack.Screen name="RideDetail" component={DriverRideScreen} />
      </Stack.Navigator>
    </RideActionProvider>
  );
}
