// The dispatch stack: a coordinator's home, which organizers reach from their menu.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DispatchBoardScreen } from '../screens/dispatch/board/DispatchBoardScreen';
import { BookRideScreen } from '../screens/dispatch/booking/BookRideScreen';
import { DispatchFinishedRidesScreen } from '../screens/dispatch/DispatchFinishedRidesScreen';
import { DispatchRideScreen } from '../screens/dispatch/ride/DispatchRideScreen';
import { DispatchVehicleScreen } from '../screens/dispatch/vehicle/DispatchVehicleScreen';
import { EditRideScreen } from '../screens/common/rideForm/EditRideScreen';
import { STACK_OPTIONS } from './stackOptions';

export type DispatchStackParams = {
  DispatchBoard: undefined;
  DispatchFinishedRides: undefined;
  DispatchVehicle: { vehicleId: string };
  BookRide: undefined;
  RideDetail: { rideId: string };
  EditRide: { rideId: string };
};

const Stack = createNativeStackNavigator<DispatchStackParams>();

export function DispatchNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="DispatchBoard" component={DispatchBoardScreen} />
      <Stack.Screen
        name="DispatchFinishedRides"
        component={DispatchFinishedRidesScreen}
      />
      <Stack.Screen name="DispatchVehicle" component={DispatchVehicleScreen} />
      <Stack.Screen name="BookRide" component={BookRideScreen} />
      <Stack.Screen name="RideDetail" component={DispatchRideScreen} />
      <Stack.Screen name="EditRide" component={EditRideScreen} />
    </Stack.Navigator>
  );
}
