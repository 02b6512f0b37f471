import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_000, numRuns: 300 });
