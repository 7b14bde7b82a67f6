import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** For navigation from outside the component tree. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
