import { defineRoute } from '../../../http/route.ts';
import { getAccountCounts } from './accountCounts.ts';
import { deleteOwnAccount } from './accountDeletion.ts';
import { exportAccount } from './accountExport.ts';
import { accountCountsSchema, accountExportSchema } from './schemas.ts';

export const accountDataRoutes = [
  defineRoute({
    operationId: 'getAccountCounts',
    summary: "Count the caller's stores, open claims and favourites",
    method: 'get',
    path: '/me/counts',
    access: 'member',
    response: { status: 200, schema: accountCountsSchema },
    handleRequest: getAccountCounts,
  }),
  defineRoute({
    operationId: 'exportAccount',
    summary: "Export the caller's data",
    method: 'get',
    path: '/me/export',
    access: 'member',
    response: { status: 200, schema: accountExportSchema },
    handleRequest: context => exportAccount(context),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the caller's account with its stores, photos and activity, and forfeit its coins",
    method: 'delete',
    path: '/me',
    access: 'member',
    allowsSuspended: true,
    response: { status: 204 },
    handleRequest: context => deleteOwnAccount(context),
  }),
];
