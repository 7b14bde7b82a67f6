import { accountDataRoutes } from './features/accountData/routes.ts';
import { adminRoutes } from './features/admin/routes.ts';
import { analyticsRoutes } from './features/analytics/routes.ts';
import { authRoutes } from './features/auth/routes.ts';
import { bannerRoutes } from './features/banners/routes.ts';
import { blockRoutes } from './features/blocks/routes.ts';
import { claimRoutes } from './features/claims/routes.ts';
import { discoveryRoutes } from './features/discovery/routes.ts';
import { favoriteRoutes } from './features/favorites/routes.ts';
import { feedbackRoutes } from './features/feedback/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { itemRoutes } from './features/items/routes.ts';
import { landmarkRoutes } from './features/landmarks/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { newsRoutes } from './features/news/routes.ts';
import { notificationRoutes } from './features/notifications/routes.ts';
import { offerRoutes } from './features/offers/routes.ts';
import { promotionRoutes } from './features/promotions/routes.ts';
import { ratingRoutes } from './features/ratings/routes.ts';
import { reportRoutes } from './features/reports/routes.ts';
import { storeRoutes } from './features/stores/routes.ts';
import { userRoutes } from './features/users/routes.ts';
import { walletRoutes } from './features/wallet/routes.ts';
import type { Route } from './http/route.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...mediaRoutes,
  ...discoveryRoutes,
  ...storeRoutes,
  ...itemRoutes,
  ...offerRoutes,
  ...claimRoutes,
  ...ratingRoutes,
  ...favoriteRoutes,
  ...walletRoutes,
  ...promotionRoutes,
  ...analyticsRoutes,
  ...landmarkRoutes,
  ...newsRoutes,
  ...bannerRoutes,
  ...reportRoutes,
  ...blockRoutes,
  ...feedbackRoutes,
  ...notificationRoutes,
  ...accountDataRoutes,
  ...adminRoutes,
];
