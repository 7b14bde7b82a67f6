import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DeleteAccountScreen } from '../features/account/accountData/DeleteAccountScreen';
import { ChangePasswordScreen } from '../features/account/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../features/account/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../features/account/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/account/auth/SignInScreen';
import { SignUpScreen } from '../features/account/auth/SignUpScreen';
import { VerifyEmailScreen } from '../features/account/auth/VerifyEmailScreen';
import { TutorialScreen } from '../features/account/onboarding/TutorialScreen';
import { FeedbackScreen } from '../features/account/settings/FeedbackScreen';
import { CityPickerScreen } from '../features/common/location/CityPickerScreen';
import { InboxScreen } from '../features/common/notifications/InboxScreen';
import { useCurrentUser } from '../features/common/session/useCurrentUser';
import { PromotedStoresScreen } from '../features/discovery/home/PromotedStoresScreen';
import { NewsPostScreen } from '../features/discovery/news/NewsPostScreen';
import { PromotedItemsScreen } from '../features/discovery/search/PromotedItemsScreen';
import { SearchScreen } from '../features/discovery/search/SearchScreen';
import { LandmarkDetailScreen } from '../features/explore/landmarks/LandmarkDetailScreen';
import { LandmarksScreen } from '../features/explore/landmarks/LandmarksScreen';
import { ClaimScreen } from '../features/marketplace/claims/ClaimScreen';
import { MyClaimsScreen } from '../features/marketplace/claims/MyClaimsScreen';
import { ItemDetailScreen } from '../features/marketplace/itemDetail/ItemDetailScreen';
import { AppealScreen } from '../features/marketplace/moderation/AppealScreen';
import { BlockedUsersScreen } from '../features/marketplace/moderation/BlockedUsersScreen';
import { MyAppealsScreen } from '../features/marketplace/moderation/MyAppealsScreen';
import { ReportScreen } from '../features/marketplace/moderation/ReportScreen';
import { OfferDetailScreen } from '../features/marketplace/offers/OfferDetailScreen';
import { RatingFormScreen } from '../features/marketplace/ratings/RatingFormScreen';
import { ReplyFormScreen } from '../features/marketplace/ratings/ReplyFormScreen';
import { StoreDetailScreen } from '../features/marketplace/storeDetail/StoreDetailScreen';
import { FavoritesScreen } from '../features/marketplace/stores/FavoritesScreen';
import { AnalyticsScreen } from '../features/owner/analytics/AnalyticsScreen';
import { ItemImportScreen } from '../features/owner/itemImport/ItemImportScreen';
import { CopyItemsScreen } from '../features/owner/itemManagement/CopyItemsScreen';
import { ItemFormScreen } from '../features/owner/itemManagement/ItemFormScreen';
import { ManageItemsScreen } from '../features/owner/itemManagement/ManageItemsScreen';
import { MyStoresScreen } from '../features/owner/myStores/MyStoresScreen';
import { ManageOffersScreen } from '../features/owner/offerManagement/ManageOffersScreen';
import { OfferFormScreen } from '../features/owner/offerManagement/OfferFormScreen';
import { RedeemScreen } from '../features/owner/offerManagement/RedeemScreen';
import { OwnershipRequestScreen } from '../features/owner/ownership/OwnershipRequestScreen';
import { PromoteScreen } from '../features/owner/promotions/PromoteScreen';
import { StaffInvitationScreen } from '../features/owner/staff/StaffInvitationScreen';
import { StaffInviteScreen } from '../features/owner/staff/StaffInviteScreen';
import { StaffScreen } from '../features/owner/staff/StaffScreen';
import { StoreFormScreen } from '../features/owner/storeForm/StoreFormScreen';
import { ReceivedSuggestionsScreen } from '../features/owner/suggestions/ReceivedSuggestionsScreen';
import { SuggestEditScreen } from '../features/owner/suggestions/SuggestEditScreen';
import { SuggestStoreScreen } from '../features/owner/suggestions/SuggestStoreScreen';
import { WalletScreen } from '../features/owner/wallet/WalletScreen';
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
      <Stack.Screen name="PromotedStores" component={PromotedStoresScreen} />
      <Stack.Screen name="PromotedItems" component={PromotedItemsScreen} />
      <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} getId={({ params }) => params.itemId} />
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
      <Stack.Screen name="Redeem" component={RedeemScreen} />
      <Stack.Screen name="StaffInvitation" component={StaffInvitationScreen} />
      {isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="MyClaims" component={MyClaimsScreen} />
          <Stack.Screen name="Claim" component={ClaimScreen} />
          <Stack.Screen name="MyStores" component={MyStoresScreen} />
          <Stack.Screen name="StoreForm" component={StoreFormScreen} />
          <Stack.Screen name="OwnershipRequest" component={OwnershipRequestScreen} />
          <Stack.Screen name="ManageItems" component={ManageItemsScreen} />
          <Stack.Screen name="ItemImport" component={ItemImportScreen} />
          <Stack.Screen name="ItemForm" component={ItemFormScreen} />
          <Stack.Screen name="CopyItems" component={CopyItemsScreen} />
          <Stack.Screen name="ManageOffers" component={ManageOffersScreen} />
          <Stack.Screen name="OfferForm" component={OfferFormScreen} />
          <Stack.Screen name="RatingForm" component={RatingFormScreen} />
          <Stack.Screen name="Staff" component={StaffScreen} />
          <Stack.Screen name="StaffInvite" component={StaffInviteScreen} />
          <Stack.Screen name="ReplyForm" component={ReplyFormScreen} />
          <Stack.Screen name="SuggestStore" component={SuggestStoreScreen} />
          <Stack.Screen name="SuggestEdit" component={SuggestEditScreen} />
          <Stack.Screen name="ReceivedSuggestions" component={ReceivedSuggestionsScreen} />
          <Stack.Screen name="Wallet" component={WalletScreen} />
          <Stack.Screen name="Promote" component={PromoteScreen} />
          <Stack.Screen name="Analytics" component={AnalyticsScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
          <Stack.Screen name="Appeal" component={AppealScreen} />
          <Stack.Screen name="MyAppeals" component={MyAppealsScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
