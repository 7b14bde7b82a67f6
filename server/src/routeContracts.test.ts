import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEntities } from '../test/contract/entities.ts';
import { createMutationArbitrary } from '../test/contract/mutations.ts';
import { listSchemaViolations, operations, sendRequest } from '../test/contract/operations.ts';
import { buildValidRequest } from '../test/contract/validRequests.ts';
import { database } from '../test/testServer.ts';

const SEED = Number(process.env.CONTRACT_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.CONTRACT_RUNS_PER_FIELD ?? 4);

async function checkValidRequest(operation, { caller, values }) {
  const response = await sendRequest(operation, caller, values);

  expect(response.ok, `${operation.operationId}: ${await response.clone().text()}`).toBe(true);
  expect(await listSchemaViolations(operation, response), operation.operationId).toEqual([]);
}

async function checkMutatedRequests(operation, { caller, values }, entities) {
  const ids = [...Object.values(entities), ...Object.values(entities.other)].flatMap(entity => entity.id ?? []);
  const mutations = createMutationArbitrary(operation.fields, values, ids);
  const visitorFlags = operation['x-access'] === 'public' ? fc.boolean() : fc.constant(false);

  const property = fc.asyncProperty(mutations, visitorFlags, async (mutation, isVisitor) => {
    const response = await sendRequest(operation, isVisitor ? null : caller, { ...values, ...mutation });
    if (response.status === 429) {
      await database.deleteFrom('rateLimits').execute();
    }

    expect(response.status, operation.operationId).toBeLessThan(500);
    expect(await listSchemaViolations(operation, response), operation.operationId).toEqual([]);
  });
  const seed = SEED * operations.length + operations.indexOf(operation);
  await fc.assert(property, { seed, numRuns: RUNS_PER_FIELD * operation.fields.length, endOnFailure: true });
}

async function checkOperation(operation, entities) {
  const validRequest = await buildValidRequest(operation, entities);
  await checkValidRequest(operation, validRequest);
  if (operation.fields.length > 0) {
    await checkMutatedRequests(operation, validRequest, entities);
  }
}

describe('valid and invalid input gets a declared response and no server error', () => {
  it.each(operations)('from $operationId', async operation => {
    await checkOperation(operation, await createEntities());
  });
});
