import type { StopRole } from '@cargo-ride/contract';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInRoutes = {
  Welcome: undefined;
  Code: { phone: string };
};

export type TabRoutes = {
  Home: undefined;
  Orders: undefined;
  Payment: undefined;
  Driver: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddressSearch: { field: StopRole };
  StopDetails: { role: StopRole };
  SavedPlaces: undefined;
  /** A saved place to edit, or a recent one to save. */
  SavedPlace: { id: string };
  Quote: undefined;
  Trip: { orderId: string };
  TripComplete: { orderId: string };
  TripDetails: { orderId: string };
  Earnings: undefined;
  EditProfile: undefined;
};

type Routes = SignInRoutes & StackRoutes;

export type StackScreenProps<Name extends keyof Routes> =
  NativeStackScreenProps<Routes, Name>;

// Types every `useNavigation()`, in the form that React Navigation asks for.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
