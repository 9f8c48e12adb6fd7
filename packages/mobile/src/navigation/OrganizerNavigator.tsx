// The organizer stack.
import type { NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { GroupFormScreen } from '../screens/groups/GroupFormScreen';
import { GroupMemberPickerScreen } from '../screens/groups/GroupMemberPickerScreen';
import { GroupScreen } from '../screens/groups/GroupScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { EventFormScreen } from '../screens/organizer/events/EventFormScreen';
import { EventsScreen } from '../screens/organizer/events/EventsScreen';
import { MatchesScreen } from '../screens/organizer/matches/MatchesScreen';
import { MatchFormScreen } from '../screens/organizer/matches/MatchFormScreen';
import { OrganizerMenuScreen } from '../screens/organizer/OrganizerMenuScreen';
import { ServiceDayFormScreen } from '../screens/organizer/serviceHours/ServiceDayFormScreen';
import { ServiceHoursScreen } from '../screens/organizer/serviceHours/ServiceHoursScreen';
import { StopFormScreen } from '../screens/organizer/stops/StopFormScreen';
import { StopsScreen } from '../screens/organizer/stops/StopsScreen';
import { VehicleFormScreen } from '../screens/organizer/vehicles/VehicleFormScreen';
import { VehiclesScreen } from '../screens/organizer/vehicles/VehiclesScreen';
import { EditParticipantScreen } from '../screens/participants/EditParticipantScreen';
import { InviteParticipantScreen } from '../screens/participants/InviteParticipantScreen';
import { ParticipantScreen } from '../screens/participants/ParticipantScreen';
import { ParticipantsScreen } from '../screens/participants/ParticipantsScreen';
import { ReportDriversScreen } from '../screens/report/ReportDriversScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import type { ImportKind, Role } from '../services/api/types';
import {
  DispatchNavigator,
  type DispatchStackParams,
} from './DispatchNavigator';
import { STACK_OPTIONS } from './stackOptions';

export type OrganizerStackParams = {
  OrganizerMenu: undefined;
  Dispatch: NavigatorScreenParams<DispatchStackParams> | undefined;
  Participants: undefined;
  Participant: { participantId: string };
  InviteParticipant: { role: Role } | undefined;
  EditParticipant: { participantId: string };
  Groups: undefined;
  Group: { groupId: string };
  GroupForm: { groupId: string } | undefined;
  GroupMemberPicker: { groupId: string };
  Stops: undefined;
  StopForm: { stopId: string } | undefined;
  Vehicles: undefined;
  VehicleForm: { vehicleId: string } | undefined;
  ServiceHours: undefined;
  ServiceDayForm: { date: string } | undefined;
  Matches: undefined;
  MatchForm: { matchId: string } | undefined;
  Import: { kind: ImportKind };
  Events: undefined;
  EventForm: { eventId: string } | undefined;
  Report: undefined;
  ReportDrivers: { date: string | null };
};

const Stack = createNativeStackNavigator<OrganizerStackParams>();

export function OrganizerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="OrganizerMenu" component={OrganizerMenuScreen} />
      <Stack.Screen name="Dispatch" component={DispatchNavigator} />
      <Stack.Screen name="Participants" component={ParticipantsScreen} />
      <Stack.Screen name="Participant" component={ParticipantScreen} />
      <Stack.Screen
        name="InviteParticipant"
        component={InviteParticipantScreen}
      />
      <Stack.Screen name="EditParticipant" component={EditParticipantScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="GroupForm" component={GroupFormScreen} />
      <Stack.Screen
        name="GroupMemberPicker"
        component={GroupMemberPickerScreen}
      />
      <Stack.Screen name="Stops" component={StopsScreen} />
      <Stack.Screen name="StopForm" component={StopFormScreen} />
      <Stack.Screen name="Vehicles" component={VehiclesScreen} />
      <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
      <Stack.Screen name="ServiceHours" component={ServiceHoursScreen} />
      <Stack.Screen name="ServiceDayForm" component={ServiceDayFormScreen} />
      <Stack.Screen name="Matches" component={MatchesScreen} />
      <Stack.Screen name="MatchForm" component={MatchFormScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Events" component={EventsScreen} />
      <Stack.Screen name="EventForm" component={EventFormScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="ReportDrivers" component={ReportDriversScreen} />
    </Stack.Navigator>
  );
}
