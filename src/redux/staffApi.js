import { callAsStaff } from "../firebase/functions.js";
import {
  fetchStaffEmails,
  requestPasswordReset,
  signInStaff,
  signOutStaff,
} from "../firebase/staffSession.js";
import { api, defineMutation, defineServerQuery } from "./api.js";

/** Defines a mutation that calls the Cloud Function `name` as the signed-in staff member. */
export function defineStaffCall(name, options) {
  return defineMutation((connection, input) =>
    callAsStaff(connection, name, input, options),
  );
}

export const {
  useSignInStaffMutation,
  useSignOutStaffMutation,
  useRequestPasswordResetMutation,
  useGetStaffEmailsQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    signInStaff: build.mutation(defineMutation(signInStaff)),
    signOutStaff: build.mutation(defineMutation(signOutStaff)),
    requestPasswordReset: build.mutation(defineMutation(requestPasswordReset)),
    getStaffEmails: build.query(defineServerQuery(fetchStaffEmails)),
  }),
});
