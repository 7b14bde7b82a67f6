import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { excludeBlockedStores } from '../../marketplace/blocks/blockQueries.ts';
import { searchPromotedItems } from './promotedItems.ts';
import { createPromotion, findPromotionByKey } from './promoting.ts';
import { getQuote } from './quotes.ts';
import {
  outcomeQuerySchema,
  outcomeSchema,
  promotedItemSchema,
  promotedItemSearchSchema,
  promotionHeadersSchema,
  promotionInputSchema,
  promotionSchema,
  promotionTargetSchema,
  quoteSchema,
} from './schemas.ts';

export const promotionRoutes = [
  defineRoute({
    operationId: 'getPromotionQuote',
    summary: "Get each plan's price, the balance after it and its end, for one of the caller's listings",
    method: 'get',
    path: '/promotions/quote',
    access: 'member',
    query: promotionTargetSchema,
    response: { status: 200, schema: quoteSchema },
    handleRequest: (context, { query }) => getQuote(context, query),
  }),
  defineRoute({
    operationId: 'getPromotionOutcome',
    summary: "Get the outcome of one of the caller's purchases whose response was lost",
    method: 'get',
    path: '/promotions/outcome',
    access: 'member',
    query: outcomeQuerySchema,
    response: { status: 200, schema: outcomeSchema },
    handleRequest: async (context, { query }) => ({
      promotion: (await findPromotionByKey(context, query.idempotencyKey)) ?? null,
    }),
  }),
  defineRoute({
    operationId: 'createPromotion',
    summary: 'Spend coins to promote a published store or item, or to extend its promotion',
    method: 'post',
    path: '/promotions',
    access: 'member',
    headers: promotionHeadersSchema,
    body: promotionInputSchema,
    response: { status: 201, schema: promotionSchema },
    handleRequest: (context, { headers, body }) => createPromotion(context, body, headers['idempotency-key']),
  }),
  defineRoute({
    operationId: 'searchPromotedItems',
    summary: 'List the promoted items of the stores that match, nearest first',
    method: 'get',
    path: '/promotions/items',
    access: 'public',
    query: promotedItemSearchSchema,
    response: { status: 200, schema: createPageSchema(promotedItemSchema) },
    handleRequest: async (context, { query }) =>
      searchPromotedItems(context, await excludeBlockedStores(context, query)),
  }),
];
