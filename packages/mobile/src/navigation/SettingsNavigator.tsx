// The settings stack, which is available with and without an event.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountSettingsScreen } from '../screens/settings/AccountSettingsScreen';
import { DataDeletionScreen } from '../screens/settings/DataDeletionScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { STACK_OPTIONS } from './stackOptions';

export type SettingsStackParams = {
  AccountSettings: undefined;
  Profile: undefined;
  DataDeletion: undefined;
};

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    </Stack.Navigator>
  );
}
