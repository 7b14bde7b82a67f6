import { authRoutes } from './features/auth/routes.ts';
import { claimRoutes } from './features/claims/routes.ts';
import { discoveryRoutes } from './features/discovery/routes.ts';
import { favoriteRoutes } from './features/favorites/routes.ts';
import { healthRoutes } from './features/health/routes.ts';
import { itemRoutes } from './features/items/routes.ts';
import { mediaRoutes } from './features/media/routes.ts';
import { offerRoutes } from './features/offers/routes.ts';
import { ratingRoutes } from './features/ratings/routes.ts';
import { storeRoutes } from './features/stores/routes.ts';
import { userRoutes } from './features/users/routes.ts';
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
];
