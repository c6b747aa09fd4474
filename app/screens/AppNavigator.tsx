import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../data/stores';
import { useViewOf } from '../data/views';
import { CoveredScreen, screenOptions } from '../navigation/CoveredScreen';
import { rootNavigation } from '../navigation/rootNavigation';
import type { Routes } from '../navigation/routes';
import { useNavigationTheme } from '../navigation/useNavigationTheme';
import { PollEditor } from '../tabs/chat/PollEditor';
import { ChecklistItemEditor } from '../tabs/checklist/ChecklistItemEditor';
import { BalancesScreen } from '../tabs/expenses/balances/BalancesScreen';
import { PaymentEditor } from '../tabs/expenses/balances/PaymentEditor';
import { PersonBalanceScreen } from '../tabs/expenses/balances/PersonBalanceScreen';
import { DeletedExpensesScreen } from '../tabs/expenses/DeletedExpensesScreen';
import { ExpenseEditor } from '../tabs/expenses/ExpenseEditor';
import { StopEditor } from '../tabs/itinerary/StopEditor';
import { MembersScreen } from './members/MembersScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { ProfileEditor } from './settings/ProfileEditor';
import { ProfileSetupScreen } from './sign-in/ProfileSetupScreen';
import { SignInScreen } from './sign-in/SignInScreen';
import { TripHomeScreen } from './trip-home/TripHomeScreen';
import { JoinTripScreen } from './trips/JoinTripScreen';
import { TripEditor } from './trips/TripEditor';
import { TripsScreen } from './trips/TripsScreen';
import { useLostTripCount } from './useLostTripCount';
import { useRestartInNewZone } from './useRestartInNewZone';

const { Navigator, Group, Screen } = createNativeStackNavigator<Routes>();

const asEditor = { animation: 'slide_from_bottom', animationDuration: 250 } as const;

export function AppNavigator() {
  const { phase, failure } = useSession();
  const needsProfile = useViewOf('users', '', ({ records }) => records[0]?.displayName === null);
  const lostTrips = useLostTripCount();
  const theme = useNavigationTheme();
  useRestartInNewZone();
  if (failure) throw failure;
  if (phase === 'starting') return null;

  return (
    <NavigationContainer ref={rootNavigation} theme={theme} documentTitle={{ enabled: false }}>
      <Navigator
        screenOptions={screenOptions}
        screenLayout={({ children }) => <CoveredScreen>{children}</CoveredScreen>}
      >
        {phase === 'signedOut' ? (
          <Screen name="SignIn" getComponent={() => SignInScreen} />
        ) : needsProfile ? (
          <Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
        ) : (
          <>
            <Screen name="Trips" getComponent={() => TripsScreen} />
            <Screen name="Settings" getComponent={() => SettingsScreen} />
            <Screen name="ProfileEditor" getComponent={() => ProfileEditor} options={asEditor} />
            <Screen name="JoinTrip" getComponent={() => JoinTripScreen} options={asEditor} />
            {/* A new key closes all of these, without an editor asking about its changes. */}
            <Group navigationKey={String(lostTrips)}>
              <Screen
                name="TripHome"
                getComponent={() => TripHomeScreen}
                getId={({ params }) => params.tripId}
              />
              <Screen name="Members" getComponent={() => MembersScreen} />
              <Screen name="DeletedExpenses" getComponent={() => DeletedExpensesScreen} />
              <Screen name="Balances" getComponent={() => BalancesScreen} />
              <Screen name="PersonBalance" getComponent={() => PersonBalanceScreen} />
              <Group screenOptions={asEditor}>
                <Screen name="TripEditor" getComponent={() => TripEditor} />
                <Screen name="PollEditor" getComponent={() => PollEditor} />
                <Screen name="StopEditor" getComponent={() => StopEditor} />
                <Screen name="ExpenseEditor" getComponent={() => ExpenseEditor} />
                <Screen name="PaymentEditor" getComponent={() => PaymentEditor} />
                <Screen name="ChecklistItemEditor" getComponent={() => ChecklistItemEditor} />
              </Group>
            </Group>
          </>
        )}
      </Navigator>
    </NavigationContainer>
  );
}
