// The organizer stack.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { OrganizerMenuScreen } from '../screens/organizer/OrganizerMenuScreen';
import { STACK_OPTIONS } from './stackOptions';

export type OrganizerStackParams = {
  OrganizerMenu: undefined;
};

const Stack = createNativeStackNavigator<OrganizerStackParams>();

export function OrganizerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="OrganizerMenu" component={OrganizerMenuScreen} />
    </Stack.Navigator>
  );
}
