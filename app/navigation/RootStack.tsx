import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '../features/accountData/DeleteAccountScreen';
import { AnalyticsScreen } from '../features/analytics/AnalyticsScreen';
import { ChangePasswordScreen } from '../features/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignUpScreen } from '../features/auth/SignUpScreen';
import { VerifyEmailScreen } from '../features/auth/VerifyEmailScreen';
import { ClaimTicketScreen } from '../features/claims/ClaimTicketScreen';
import { MyClaimsScreen } from '../features/claims/MyClaimsScreen';
import { FavoritesScreen } from '../features/favorites/FavoritesScreen';
import { FeedbackScreen } from '../features/feedback/FeedbackScreen';
import { ItemFormScreen } from '../features/itemManagement/ItemFormScreen';
import { ManageItemsScreen } from '../features/itemManagement/ManageItemsScreen';
import { ItemDetailScreen } from '../features/items/ItemDetailScreen';
import { LandmarkDetailScreen } from '../features/landmarks/LandmarkDetailScreen';
import { LandmarksScreen } from '../features/landmarks/LandmarksScreen';
import { CityPickerScreen } from '../features/location/CityPickerScreen';
import { BlockedUsersScreen } from '../features/moderation/BlockedUsersScreen';
import { ReportScreen } from '../features/moderation/ReportScreen';
import { MyStoresScreen } from '../features/myStores/MyStoresScreen';
import { NewsPostScreen } from '../features/news/NewsPostScreen';
import { InboxScreen } from '../features/notifications/InboxScreen';
import { ManageOffersScreen } from '../features/offerManagement/ManageOffersScreen';
import { OfferFormScreen } from '../features/offerManagement/OfferFormScreen';
import { RedeemScreen } from '../features/offerManagement/RedeemScreen';
import { OfferDetailScreen } from '../features/offers/OfferDetailScreen';
import { TutorialScreen } from '../features/onboarding/TutorialScreen';
import { PromoteScreen } from '../features/promotions/PromoteScreen';
import { RatingFormScreen } from '../features/ratings/RatingFormScreen';
import { ReplyFormScreen } from '../features/ratings/ReplyFormScreen';
import { SearchScreen } from '../features/search/SearchScreen';
import { StoreDetailScreen } from '../features/storeDetail/StoreDetailScreen';
import { StoreFormScreen } from '../features/storeForm/StoreFormScreen';
import { useCurrentUser } from '../features/session/useCurrentUser';
import { WalletScreen } from '../features/wallet/WalletScreen';
import { useStatusBarStyle } from '../ui/statusBar';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, the back gesture starts anywhere on the screen by default, where it competes with pagers and maps.
  fullScreenGestureEnabled: false,
};

export function RootStack(): ReactElement {
  const isSignedIn = useCurrentUser() !== null;
  const statusBarStyle = useStatusBarStyle();

  return (
    <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, statusBarStyle }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Tutorial" component={TutorialScreen} />
      <Stack.Screen name="CityPicker" component={CityPickerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />

      <Stack.Screen name="Landmarks" component={LandmarksScreen} />
      <Stack.Screen name="LandmarkDetail" component={LandmarkDetailScreen} />
      <Stack.Screen name="NewsPost" component={NewsPostScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="MyClaims" component={MyClaimsScreen} />
          <Stack.Screen name="ClaimTicket" component={ClaimTicketScreen} />
          <Stack.Screen name="MyStores" component={MyStoresScreen} />
          <Stack.Screen name="StoreForm" component={StoreFormScreen} />
          <Stack.Screen name="ManageItems" component={ManageItemsScreen} />
          <Stack.Screen name="ItemForm" component={ItemFormScreen} />
          <Stack.Screen name="ManageOffers" component={ManageOffersScreen} />
          <Stack.Screen name="OfferForm" component={OfferFormScreen} />
          <Stack.Screen name="Redeem" component={RedeemScreen} />
          <Stack.Screen name="RatingForm" component={RatingFormScreen} />
          <Stack.Screen name="ReplyForm" component={ReplyFormScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen name="Promote" component={PromoteScreen} />
          <Stack.Screen name="Analytics" component={AnalyticsScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
