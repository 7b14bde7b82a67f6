import InboxOutlined from '@mui/icons-material/InboxOutlined';
import { Tab, Tabs } from '@mui/material';
import { type ReactElement, useState } from 'react';
import { InfiniteListBase, type RaRecord, useTranslate } from 'react-admin';

import { LoadMoreButton } from '../lists/ListPage.tsx';
import { LIST_QUERY_OPTIONS, ListRows, type ListRowsProps } from '../lists/ListRows.tsx';
import { RatingRow } from '../moderation/RatingList.tsx';
import { ReportRow } from '../moderation/ReportList.tsx';
import { StoreRow } from '../moderation/StoreList.tsx';
import { EmptyState } from '../ui/EmptyState.tsx';
import { PromotionRow, TransactionRow } from './WalletRows.tsx';

const TAB_NAMES = ['stores', 'ratings', 'transactions', 'promotions', 'receivedReports', 'sentReports'] as const;

type TabName = (typeof TAB_NAMES)[number];

interface RecordListProps<Entry> extends Pick<ListRowsProps<Entry>, 'row'> {
  /** Relative to /admin/api. */
  path: string;
  filter?: Record<string, string>;
}

function RecordList<Entry extends RaRecord>({ path, filter, row }: RecordListProps<Entry>): ReactElement {
  const translate = useTranslate();
  const emptyState = (
    <EmptyState
      icon={InboxOutlined}
      title={translate('users.noRecordsTitle')}
      message={translate('users.noRecordsMessage')}
    />
  );
  return (
    <InfiniteListBase
      resource={path}
      filter={filter}
      storeKey={false}
      queryOptions={LIST_QUERY_OPTIONS}
      disableSyncWithLocation
    >
      <ListRows resource="users" row={row} emptyState={emptyState} />
      <LoadMoreButton />
    </InfiniteListBase>
  );
}

export function MemberRecords({ memberId }: { memberId: string }): ReactElement {
  const translate = useTranslate();
  const [tabName, setTabName] = useState<TabName>('stores');
  const lists: Record<TabName, ReactElement> = {
    stores: <RecordList path="stores" filter={{ q: memberId }} row={StoreRow} />,
    ratings: <RecordList path="ratings" filter={{ q: memberId }} row={RatingRow} />,
    transactions: <RecordList path={`users/${memberId}/transactions`} row={TransactionRow} />,
    promotions: <RecordList path={`users/${memberId}/promotions`} row={PromotionRow} />,
    receivedReports: <RecordList path="reports" filter={{ status: 'all', authorId: memberId }} row={ReportRow} />,
    sentReports: <RecordList path="reports" filter={{ status: 'all', reporterId: memberId }} row={ReportRow} />,
  };

  return (
    <>
      <Tabs
        value={tabName}
        onChange={(_event, name: TabName) => setTabName(name)}
        variant="scrollable"
        allowScrollButtonsMobile
        sx={{ my: 2 }}
      >
        {TAB_NAMES.map(name => (
          <Tab key={name} value={name} label={translate(`users.tabs.${name}`)} />
        ))}
      </Tabs>
      {/* Without the key, react-admin would pass the previous tab's entries to the next tab's rows while it loads. */}
      <div key={tabName} role="tabpanel" aria-label={translate(`users.tabs.${tabName}`)}>
        {lists[tabName]}
      </div>
    </>
  );
}
