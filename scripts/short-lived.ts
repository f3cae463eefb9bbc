/**
 * Node's flags for a process that holds PGlite for the length of a test. Optimising all of its
 * WebAssembly that is merely warm costs two seconds of CPU, which such a process never earns back.
 */
export const SHORT_LIVED = ['--wasm-tiering-budget=500000000'];
