// The routes of the root stack. Each role's stack declares its own, and parameters carry ids only.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DispatchStackParams } from './DispatchNavigator';
import type { DriverStackParams } from './DriverNavigator';
import type { OrganizerStackParams } from './OrganizerNavigator';
import type { RiderStackParams } from './RiderNavigator';
import type { SettingsStackParams } from './SettingsNavigator';

type RoleStackParams = RiderStackParams &
  DriverStackParams &
  DispatchStackParams &
  OrganizerStackParams;

export type RootStackParams = {
  Event: NavigatorScreenParams<RoleStackParams> | undefined;
  Chat: { rideId: string };
  Announcements: undefined;
  ComposeAnnouncement: undefined;
  NoAccess: undefined;
  EventPicker: undefined;
  JoinEvent: undefined;
  Settings: undefined;
};

/** An action that a screen's own stack cannot handle passes on to the root stack. */
type RouteParams = RootStackParams & RoleStackParams & SettingsStackParams;

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
