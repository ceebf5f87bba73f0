import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AddressSearchScreen } from '../modules/address/screens/address-search/address-search.screen';
import { SavedPlaceScreen } from '../modules/address/screens/saved-place/saved-place.screen';
import { SavedPlacesScreen } from '../modules/address/screens/saved-places/saved-places.screen';
import { StopDetailsScreen } from '../modules/address/screens/stop-details/stop-details.screen';
import { EarningsScreen } from '../modules/driver/screens/earnings/earnings.screen';
import { TripDetailsScreen } from '../modules/orders/screens/trip-details/trip-details.screen';
import { PayerSheet } from '../modules/payments';
import { QuoteScreen } from '../modules/quote/screens/quote/quote.screen';
import { EditProfileScreen } from '../modules/settings/screens/edit-profile/edit-profile.screen';
import { TripCompleteScreen } from '../modules/trip/screens/trip-complete/trip-complete.screen';
import { TripScreen } from '../modules/trip/screens/trip/trip.screen';
import type { StackRoutes } from './routes';
import { SessionTasks } from './session-tasks.component';
import { Tabs } from './tabs.navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="AddressSearch" component={AddressSearchScreen} />
        <Stack.Screen
          name="StopDetails"
          component={StopDetailsScreen}
          // One stop's pin and form must never carry over to the other.
          getId={({ params }) => params.role}
        />
        <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
        <Stack.Screen name="SavedPlace" component={SavedPlaceScreen} />
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripComplete" component={TripCompleteScreen} />
        <Stack.Screen name="TripDetails" component={TripDetailsScreen} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      </Stack.Navigator>
      <SessionTasks />
      <PayerSheet />
    </>
  );
}
