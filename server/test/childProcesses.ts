// A forked reader process inherits execArgv, and runs the TypeScript sources without Vitest's transform.
process.execArgv.push('--import', 'tsx');
