import { bannerRoutes } from './features/content/banners/routes.ts';
import { landmarkRoutes } from './features/content/landmarks/routes.ts';
import { newsRoutes } from './features/content/news/routes.ts';
import { notificationRoutes } from './features/content/notifications/routes.ts';
import { favoriteRoutes } from './features/discovery/favorites/routes.ts';
import { itemSearchRoutes } from './features/discovery/itemSearch/routes.ts';
import { mapRoutes } from './features/discovery/map/routes.ts';
import { offerSearchRoutes } from './features/discovery/offerSearch/routes.ts';
import { storeSearchRoutes } from './features/discovery/storeSearch/routes.ts';
import { homeRoutes } from './features/feeds/home/routes.ts';
import { blockRoutes } from './features/marketplace/blocks/routes.ts';
import { claimRoutes } from './features/marketplace/claims/routes.ts';
import { itemRoutes } from './features/marketplace/items/routes.ts';
import { offerRoutes } from './features/marketplace/offers/routes.ts';
import { ratingRoutes } from './features/marketplace/ratings/routes.ts';
import { staffRoutes } from './features/marketplace/staff/routes.ts';
import { storeRoutes } from './features/marketplace/stores/routes.ts';
import { accountDataRoutes } from './features/operations/accountData/routes.ts';
import { adminRoutes } from './features/operations/admin/routes.ts';
import { appealRoutes } from './features/operations/appeals/routes.ts';
import { feedbackRoutes } from './features/operations/feedback/routes.ts';
import { healthRoutes } from './features/operations/maintenance/healthRoutes.ts';
import { reportRoutes } from './features/operations/reports/routes.ts';
import { storeImportRoutes } from './features/operations/storeImport/routes.ts';
import { analyticsRoutes } from './features/owner/analytics/routes.ts';
import { itemImportRoutes } from './features/owner/itemImport/routes.ts';
import { itemManagementRoutes } from './features/owner/itemManagement/routes.ts';
import { offerManagementRoutes } from './features/owner/offerManagement/routes.ts';
import { promotionRoutes } from './features/owner/promotions/routes.ts';
import { storeManagementRoutes } from './features/owner/storeManagement/routes.ts';
import { storeRequestRoutes } from './features/owner/storeRequests/routes.ts';
import { suggestionRoutes } from './features/owner/suggestions/routes.ts';
import { walletRoutes } from './features/owner/wallet/routes.ts';
import { authRoutes } from './features/platform/auth/routes.ts';
import { mediaRoutes } from './features/platform/media/routes.ts';
import { userRoutes } from './features/platform/users/routes.ts';
import type { Route } from './http/route.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...mediaRoutes,
  ...homeRoutes,
  ...storeSearchRoutes,
  ...mapRoutes,
  ...storeRoutes,
  ...storeManagementRoutes,
  ...storeRequestRoutes,
  ...staffRoutes,
  ...itemSearchRoutes,
  ...itemRoutes,
  ...itemManagementRoutes,
  ...itemImportRoutes,
  ...offerSearchRoutes,
  ...offerRoutes,
  ...offerManagementRoutes,
  ...claimRoutes,
  ...ratingRoutes,
  ...favoriteRoutes,
  ...walletRoutes,
  ...promotionRoutes,
  ...analyticsRoutes,
  ...suggestionRoutes,
  ...landmarkRoutes,
  ...newsRoutes,
  ...bannerRoutes,
  ...reportRoutes,
  ...appealRoutes,
  ...blockRoutes,
  ...feedbackRoutes,
  ...notificationRoutes,
  ...accountDataRoutes,
  ...adminRoutes,
  ...storeImportRoutes,
];
