import * as fc from "fast-check";

fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 2027),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
});
