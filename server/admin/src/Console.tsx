import { QueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { AdminContext, AdminUI, Resource } from 'react-admin';

import { authProvider } from './api/authProvider.ts';
import { dataProvider } from './api/dataProvider.ts';
import { AppearanceProvider } from './appearance/AppearanceProvider.tsx';
import { BannerForm, BannerList } from './content/BannerPages.tsx';
import { BannerStatisticsPage } from './content/BannerStatisticsPage.tsx';
import { LandmarkForm, LandmarkList } from './content/LandmarkPages.tsx';
import { NewsForm, NewsList } from './content/NewsPages.tsx';
import { ImportList } from './imports/ImportList.tsx';
import { ImportPage } from './imports/ImportPage.tsx';
import { UnplacedList } from './imports/UnplacedList.tsx';
import { UploadPage } from './imports/UploadPage.tsx';
import { ConsoleLayout } from './layout/ConsoleLayout.tsx';
import { MemberList } from './members/MemberList.tsx';
import { MemberPage } from './members/MemberPage.tsx';
import { AppealList } from './moderation/AppealList.tsx';
import { RatingList } from './moderation/RatingList.tsx';
import { ReportList } from './moderation/ReportList.tsx';
import { StoreList } from './moderation/StoreList.tsx';
import { ActionList } from './pages/ActionList.tsx';
import { FeedbackList } from './pages/FeedbackList.tsx';
import { NotFoundPage } from './pages/NotFoundPage.tsx';
import { OverviewPage } from './pages/OverviewPage.tsx';
import { SignInPage } from './pages/SignInPage.tsx';
import { DuplicateReviewList, OwnershipRequestList } from './storeRequests/RequestLists.tsx';
import { StoreForm } from './stores/StoreForm.tsx';
import { SuggestionList } from './suggestions/SuggestionList.tsx';

// A request made offline fails at once with a message, instead of waiting silently for the network.
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

export function Console(): ReactElement {
  return (
    <AdminContext authProvider={authProvider} dataProvider={dataProvider} queryClient={queryClient}>
      <AppearanceProvider>
        <AdminUI
          layout={ConsoleLayout}
          loginPage={SignInPage}
          dashboard={OverviewPage}
          catchAll={NotFoundPage}
          requireAuth
          disableTelemetry
        >
          <Resource name="reports" list={ReportList} />
          <Resource name="appeals" list={AppealList} />
          <Resource name="stores" list={StoreList} create={StoreForm} edit={StoreForm} />
          <Resource name="ownership-requests" list={OwnershipRequestList} />
          <Resource name="duplicate-reviews" list={DuplicateReviewList} />
          <Resource name="ratings" list={RatingList} />
          <Resource name="users" list={MemberList} show={MemberPage} />
          <Resource name="store-imports" list={ImportList} create={UploadPage} show={ImportPage} />
          <Resource name="unplaced-stores" list={UnplacedList} />
          <Resource name="suggestions" list={SuggestionList} />
          <Resource name="news" list={NewsList} create={NewsForm} edit={NewsForm} />
          <Resource name="landmarks" list={LandmarkList} create={LandmarkForm} edit={LandmarkForm} />
          <Resource
            name="banners"
            list={BannerList}
            create={BannerForm}
            edit={BannerForm}
            show={BannerStatisticsPage}
          />
          <Resource name="feedback" list={FeedbackList} />
          <Resource name="actions" list={ActionList} />
        </AdminUI>
      </AppearanceProvider>
    </AdminContext>
  );
}
