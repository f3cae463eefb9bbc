import { api } from './api';
import { routeMutation } from './endpoints';

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changePassword: routeMutation(build, 'POST /auth/password'),
    deleteAccount: routeMutation(build, 'DELETE /me'),
  }),
});

export const { useChangePasswordMutation, useDeleteAccountMutation } = settingsApi;
