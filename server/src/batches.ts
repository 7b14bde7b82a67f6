export function splitIntoBatches<Value>(values: Value[], batchSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchSize) }, (_, batchIndex) =>
    values.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}
