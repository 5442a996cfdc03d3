import { createApi } from "@reduxjs/toolkit/query/react";
import { serializeError } from "../firebase/errors.js";

/** The base query. An endpoint's `query` returns a `request(connection, services)` function. */
async function runRequest(request, { extra: services }) {
  try {
    return { data: (await request(services.connection, services)) ?? null };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

export const api = createApi({
  baseQuery: runRequest,
  // Public data is kept in src/storage; staff data must not outlive its screen.
  keepUnusedDataFor: 0,
  // "delayed" would hold a refetch back until a long upload or export has finished.
  invalidationBehavior: "immediately",
  // "ServerData" queries are fetched again on reconnect and on return to the foreground.
  tagTypes: ["ServerData"],
  endpoints: () => ({}),
});

/** Defines a query that calls `fetchData(connection, argument)` and stores nothing. */
export function defineServerQuery(fetchData) {
  return {
    query: (argument) => (connection) => fetchData(connection, argument),
    providesTags: ["ServerData"],
  };
}

/** Defines a mutation that calls `mutate(connection, argument)`. */
export function defineMutation(mutate) {
  return { query: (argument) => (connection) => mutate(connection, argument) };
}
