const PAGE = '<script src="/_expo/runtime-1.js"></script><script src="/_expo/index-2.js"></script>';

/** What the worker stores when a tab names these files and the server's page is `PAGE`. */
async function storedFor(paths: string[]) {
  const stored: string[] = [];
  const listeners = new Map();
  const cache = {
    match: async () => undefined,
    keys: async () => [],
    put: async (path: string) => stored.push(path),
  };
  Object.assign(globalThis, {
    self: { addEventListener: listeners.set.bind(listeners) },
    caches: { open: async () => cache },
    fetch: async () => new Response(PAGE),
  });
  jest.isolateModules(() => jest.requireActual('../../public/service-worker.js'));
  const data = paths.map((path) => `https://app.example${path}`);
  await new Promise((waitUntil) => listeners.get('message')({ data, waitUntil }));
  return stored;
}

test('the page is stored last, with its scripts and without any API reply', async () => {
  expect(await storedFor(['/_expo/runtime-1.js', '/_expo/index-2.js', '/api/v1/home'])).toEqual([
    '/_expo/runtime-1.js',
    '/_expo/index-2.js',
    '/',
  ]);
});

test('a tab from before an update stores nothing, though it shares a script with the new page', async () => {
  expect(await storedFor(['/_expo/runtime-1.js', '/_expo/index-1.js'])).toEqual([]);
});
