import { createPageSchema } from '../../../http/pagination.ts';
import { defineRoute } from '../../../http/route.ts';
import { idParamsSchema } from '../../../input/queryParameters.ts';
import { deleteRating, deleteReply, saveReply, submitRating } from './ratingEditing.ts';
import { getRating, getRatingSummary, listRatings } from './ratingQueries.ts';
import {
  ratingInputSchema,
  ratingListQuerySchema,
  ratingSchema,
  ratingSummarySchema,
  ratingTargetSchema,
  replyInputSchema,
} from './schemas.ts';

export const ratingRoutes = [
  defineRoute({
    operationId: 'listRatings',
    summary: 'List the visible ratings of a store or an item, newest first, without those of blocked users',
    method: 'get',
    path: '/ratings',
    access: 'public',
    query: ratingListQuerySchema,
    response: { status: 200, schema: createPageSchema(ratingSchema) },
    handleRequest: (context, { query }) => listRatings(context, query),
  }),
  defineRoute({
    operationId: 'getRatingSummary',
    summary: "Get the average, count and histogram of a store's or an item's ratings, with the caller's own",
    method: 'get',
    path: '/ratings/summary',
    access: 'public',
    query: ratingTargetSchema,
    response: { status: 200, schema: ratingSummarySchema },
    handleRequest: (context, { query }) => getRatingSummary(context, query),
  }),
  defineRoute({
    operationId: 'getRating',
    summary: "Get a visible rating, or a hidden one of the caller's",
    method: 'get',
    path: '/ratings/:id',
    access: 'public',
    params: idParamsSchema,
    response: { status: 200, schema: ratingSchema },
    handleRequest: (context, { params }) => getRating(context, params.id),
  }),
  defineRoute({
    operationId: 'submitRating',
    summary: "Rate a store or an item, replacing the caller's previous rating of it",
    method: 'post',
    path: '/ratings',
    access: 'member',
    body: ratingInputSchema,
    response: { status: 200, schema: ratingSchema },
    handleRequest: (context, { body }) => submitRating(context, body),
  }),
  defineRoute({
    operationId: 'deleteRating',
    summary: "Delete a visible rating of the caller's",
    method: 'delete',
    path: '/ratings/:id',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteRating(context, params.id),
  }),
  defineRoute({
    operationId: 'saveReply',
    summary: "Write or replace the owner's reply to a rating",
    method: 'put',
    path: '/ratings/:id/reply',
    access: 'member',
    params: idParamsSchema,
    body: replyInputSchema,
    response: { status: 200, schema: ratingSchema },
    handleRequest: (context, { params, body }) => saveReply(context, params.id, body.text),
  }),
  defineRoute({
    operationId: 'deleteReply',
    summary: "Delete the owner's reply to a rating, if it has one",
    method: 'delete',
    path: '/ratings/:id/reply',
    access: 'member',
    params: idParamsSchema,
    response: { status: 204 },
    handleRequest: (context, { params }) => deleteReply(context, params.id),
  }),
];
