import { api } from './api';

// RTK Query keeps the first endpoint of a name in silence, so the second's hook would call the wrong route.
const inject = api.injectEndpoints;
api.injectEndpoints = (feature) => inject({ ...feature, overrideExisting: 'throw' });
// Outside the test, whose time limit is too short for compiling every screen.
jest.requireActual('@/navigation/AppNavigator');
jest.requireActual('@/navigation/all-screens');

test('the whole app loads although a second endpoint of one name would be refused', () => {
  expect(Object.keys(api.endpoints)).toEqual(expect.arrayContaining(['home', 'deleteAccount']));
  expect(() =>
    api.injectEndpoints({
      endpoints: (build) => ({ home: build.query({ query: () => jest.fn() }) }),
    }),
  ).toThrow(/home/);
});
