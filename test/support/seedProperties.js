// Property tests replay the same cases on every run. Set SEED to try others.
require('fast-check').configureGlobal({
  seed: Number(process.env.SEED ?? 4837),
});
