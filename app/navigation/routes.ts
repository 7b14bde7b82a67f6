import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ApiInput, Schemas } from '../services/api/apiTypes';

export type MapMode = 'map' | 'radar';

export type TabRoutes = {
  Offers: undefined;
  Map: undefined;
  Home: undefined;
  Explore: { section?: 'all' | 'landmarks' | 'articles' | 'videos' } | undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Tutorial: undefined;
  /** 'browse' moves the search origin; 'profile' sets the profile city. */
  CityPicker: { purpose: 'browse' | 'profile' };
  /** With `mapMode`, Search shares the Map tab's filters and shows a submitted text's results in that mode. */
  Search:
    { category?: Schemas['Category']; startsWith?: 'keyboard' | 'voice' | 'results'; mapMode?: MapMode } | undefined;
  PromotedStores: undefined;
  PromotedItems: { searchQuery: ApiInput<'get', '/promotions/items'>['query'] };
  StoreDetail: { storeId: string; tab?: 'about' | 'items' | 'offers' | 'reviews' };
  ItemDetail: { itemId: string };
  OfferDetail: { offerId: string };
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
  Landmarks: { view?: 'list' | 'map' } | undefined;
  LandmarkDetail: { landmarkId: string };
  NewsPost: { postId: string };
  Report: { targetType: 'store' | 'item' | 'offer' | 'rating' | 'reply' | 'member' | 'banner'; targetId: string };
  Feedback: undefined;
  /** A claim's QR code supplies `code`, and `scanId` differs for each scan. A visitor is asked to sign in. */
  Redeem: { storeId: string; code?: string; scanId?: string };
  StaffInvitation: { invitationId: string };

  // The routes below exist for members only.
  VerifyEmail: undefined;
  ChangePassword: undefined;
  Favorites: undefined;
  MyClaims: undefined;
  Claim: { claimId: string };
  MyStores: undefined;
  StoreForm: { storeId?: string; startsAtHours?: boolean } | undefined;
  /** `draftStoreId` is the member's draft that was refused as a duplicate of the store. */
  OwnershipRequest: { storeId: string; draftStoreId?: string };
  ManageItems: { storeId: string };
  ItemImport: { storeId: string };
  ItemForm: { storeId: string; itemId?: string };
  CopyItems: { storeId: string };
  ManageOffers: { storeId: string };
  OfferForm: { storeId: string; offerId?: string };
  RatingForm: { targetType: 'store' | 'item'; targetId: string; targetName: string; initialStars?: number };
  Staff: { storeId: string };
  StaffInvite: { storeId: string };
  ReplyForm: { ratingId: string };
  SuggestStore: undefined;
  SuggestEdit: { storeId: string };
  ReceivedSuggestions: undefined;
  /** With `requiredBalance`, the Wallet preselects a pack that reaches it, and closes once it is reached. */
  Wallet: { requiredBalance?: number } | undefined;
  Promote: { storeId: string; itemId?: string };
  Analytics: { storeId: string };
  Inbox: undefined;
  BlockedUsers: undefined;
  Appeal: {
    subjectType: 'store' | 'item' | 'offer' | 'rating' | 'reply' | 'account';
    subjectId: string;
    subjectTitle: string;
    decisionReason: string | null;
  };
  MyAppeals: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
