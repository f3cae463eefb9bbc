import { api } from './api';

// RTK Query keeps the first endpoint of a name in silence, so the second's hook would call the wrong route.
test('no two endpoints share a name', () => {
  const inject = api.injectEndpoints;
  jest
    .spyOn(api, 'injectEndpoints')
    .mockImplementation((feature) => inject({ ...feature, overrideExisting: 'throw' }));
  expect(() => {
    jest.requireActual('@/navigation/AppNavigator');
    jest.requireActual('@/navigation/all-screens');
  }).not.toThrow();
  expect(Object.keys(api.endpoints)).toEqual(expect.arrayContaining(['home', 'deleteAccount']));
  expect(() =>
    api.injectEndpoints({
      endpoints: (build) => ({ home: build.query({ query: () => jest.fn() }) }),
    }),
  ).toThrow(/home/);
});
