// The root stack. It opens on the first screen that applies: the event, No access or the picker.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { useActiveEvent } from '../context/ActiveEventContext';
import { useDesignTokens } from '../context/AppearanceContext';
import { useInviteLink } from '../context/InviteLinkContext';
import { useLocaleSync } from '../hooks/account/useAccount';
import { useLocationTracking } from '../hooks/location/useDeviceLocation';
import { usePickupReminders } from '../hooks/notifications/usePickupReminders';
import { AnnouncementsScreen } from '../screens/announcements/AnnouncementsScreen';
import { ComposeAnnouncementScreen } from '../screens/announcements/ComposeAnnouncementScreen';
import { EventPickerScreen } from '../screens/auth/EventPickerScreen';
import { JoinEventScreen } from '../screens/auth/JoinEventScreen';
import { NoAccessScreen } from '../screens/auth/NoAccessScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import type { DesignTokens } from '../theme/tokens';
import { EventNavigator } from './EventNavigator';
import { SettingsNavigator } from './SettingsNavigator';
import { STACK_OPTIONS } from './stackOptions';
import type { RootStackParams } from './types';
import { useNotificationRouting } from './useNotificationRouting';

const Stack = createNativeStackNavigator<RootStackParams>();

export function SignedInNavigator(): ReactNode {
  const tokens = useDesignTokens();
  const navigation = useNavigationContainerRef();
  const { account, membership } = useActiveEvent();
  const { linkedCode } = useInviteLink();
  const hasAccess =
    membership?.active ?? account.memberships.some(({ active }) => active);
  useLocaleSync(account.user.locale);
  useNotificationRouting(navigation);
  usePickupReminders();
  useLocationTracking(account.memberships);

  useEffect(() => {
    // No access has a code field of its own.
    if (
      linkedCode !== null &&
      navigation.getCurrentRoute()?.name !== 'NoAccess'
    ) {
      navigation.navigate('JoinEvent');
    }
  }, [linkedCode, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={buildNavigationTheme(tokens)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {/* A new key closes every screen that belongs to the previous event or role. */}
        <Stack.Group
          navigationKey={`${membership?.id}/${membership?.role}/${hasAccess}`}
        >
          {membership?.active && (
            <>
              <Stack.Screen name="Event" component={EventNavigator} />
              <Stack.Screen name="Chat" component={ChatScreen} />
              <Stack.Screen
                name="Announcements"
                component={AnnouncementsScreen}
              />
              <Stack.Screen
                name="ComposeAnnouncement"
                component={ComposeAnnouncementScreen}
              />
            </>
          )}
          {!hasAccess && (
            <Stack.Screen name="NoAccess" component={NoAccessScreen} />
          )}
          <Stack.Screen name="EventPicker" component={EventPickerScreen} />
          <Stack.Screen name="JoinEvent" component={JoinEventScreen} />
          <Stack.Screen name="Settings" component={SettingsNavigator} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function buildNavigationTheme({ colors, isDark }: DesignTokens): Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...colors, notification: colors.badge },
  };
}
