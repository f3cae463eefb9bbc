import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

export const settingsApi = api.enhanceEndpoints({ addTagTypes: ['Devices'] }).injectEndpoints({
  endpoints: (build) => ({
    changePassword: routeMutation(build, 'POST /auth/password', { invalidatesTags: ['Devices'] }),
    devices: routeQuery(build, 'GET /devices', { providesTags: ['Devices'] }),
    endDevice: routeMutation(build, 'DELETE /devices/:id', { invalidatesTags: ['Devices'] }),
    deleteAccount: routeMutation(build, 'DELETE /me'),
  }),
});

export const {
  useChangePasswordMutation,
  useDevicesQuery,
  useEndDeviceMutation,
  useDeleteAccountMutation,
} = settingsApi;
