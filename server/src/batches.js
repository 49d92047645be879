// PostgreSQL takes at most 65,535 values in a statement, and a short one blocks no reader for long.
const BATCH_SIZE = 50;

export const inBatches = (values, size = BATCH_SIZE) =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
