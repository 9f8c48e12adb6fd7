// The rider stack.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PastRidesScreen } from '../screens/rider/PastRidesScreen';
import { RequestRideScreen } from '../screens/rider/RequestRideScreen';
import { RiderHomeScreen } from '../screens/rider/RiderHomeScreen';
import { RiderRideScreen } from '../screens/rider/RiderRideScreen';
import { EditRideScreen } from '../screens/common/rideForm/EditRideScreen';
import { STACK_OPTIONS } from './stackOptions';

export type RiderStackParams = {
  RiderHome: undefined;
  RequestRide: { matchId?: string; repeatedRideId?: string } | undefined;
  RideDetail: { rideId: string };
  EditRide: { rideId: string };
  PastRides: undefined;
};

const Stack = createNativeStackNavigator<RiderStackParams>();

export function RiderNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RiderHome" component={RiderHomeScreen} />
      <Stack.Screen name="RequestRide" component={RequestRideScreen} />
      <Stack.Screen name="RideDetail" component={RiderRideScreen} />
      <Stack.Screen name="EditRide" component={EditRideScreen} />
      <Stack.Screen name="PastRides" component={PastRidesScreen} />
    </Stack.Navigator>
  );
}
