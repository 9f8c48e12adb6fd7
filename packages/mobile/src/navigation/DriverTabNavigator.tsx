// The driver's home: the Assigned and Available tabs, which share one duty flow.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDesignTokens } from '../context/AppearanceContext';
import { useAvailableRides } from '../hooks/driver/useAvailableRides';
import { useDutyFlow } from '../hooks/driver/useDutyFlow';
import { useOpenRides } from '../hooks/rides/useRides';
import { AssignedRidesScreen } from '../screens/driver/AssignedRidesScreen';
import { AvailableRidesScreen } from '../screens/driver/AvailableRidesScreen';
import { DutyStepSheet } from '../screens/driver/DutyStepSheet';
import type { Ride } from '../services/api/types';

export type DriverTabParams = {
  Assigned: undefined;
  Available: undefined;
};

const Tabs = createBottomTabNavigator<DriverTabParams>();

const ICON_AREA_HEIGHT = 42;

export function DriverTabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors, typography } = useDesignTokens();
  const insets = useSafeAreaInsets();
  const labelHeight =
    typography.captionStrong.lineHeight * useWindowDimensions().fontScale;
  const dutyFlow = useDutyFlow();
  const assignedRides = useOpenRides();
  const availableRides = useAvailableRides();

  return (
    <>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarAllowFontScaling: true,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: {
            ...typography.captionStrong,
            fontWeight: 'normal',
          },
          tabBarStyle: {
            height: ICON_AREA_HEIGHT + labelHeight + insets.bottom,
          },
        }}
      >
        <Tabs.Screen
          name="Assigned"
          options={{
            title: appendCount(t('driver.lists.assigned'), assignedRides.data),
            tabBarIcon: ({ color }) => <ClipboardCheck color={color} />,
          }}
        >
          {() => (
            <AssignedRidesScreen query={assignedRides} dutyFlow={dutyFlow} />
          )}
        </Tabs.Screen>
        <Tabs.Screen
          name="Available"
          options={{
            title: appendCount(
              t('driver.lists.available'),
              availableRides.data,
            ),
            tabBarIcon: ({ color }) => <Hand color={color} />,
          }}
        >
          {() => (
            <AvailableRidesScreen query={availableRides} dutyFlow={dutyFlow} />
          )}
        </Tabs.Screen>
      </Tabs.Navigator>
      <DutyStepSheet flow={dutyFlow} />
    </>
  );
}

function appendCount(label: string, rides: Ride[] | undefined): string {
  return rides?.length ? `${label} (${rides.length})` : label;
}
