import { api } from "./api.js";

function refetchEntry(argument, { dispatch, getCacheEntry }) {
  const endpoint = api.endpoints[getCacheEntry().endpointName];
  // The entry has no endpoint once its screen is closed.
  if (endpoint)
    dispatch(
      endpoint.initiate(argument, { subscribe: false, forceRefetch: true }),
    );
}

/**
 * Defines a query that answers from the device at once, then asks the server.
 *   getRecord(argument)                the stored record that it reads
 *   select(value, argument)            its data, or undefined when nothing is stored for it
 *   synchronize(connection, argument)  updates the record from the server
 * When `synchronize` fails, the query keeps its data and gains an error.
 */
export function defineStoredQuery({ getRecord, select, synchronize }) {
  const selectStored = (argument) =>
    select(getRecord(argument).read(), argument);

  return {
    providesTags: ["ServerData"],

    queryFn(argument, { forced }, _extraOptions, runRequest) {
      const storedData = selectStored(argument);
      if (storedData !== undefined && !forced)
        return { data: storedData, meta: { isStored: true } };
      return runRequest(async (connection) => {
        await synchronize(connection, argument);
        return selectStored(argument);
      });
    },

    async onQueryStarted(argument, lifecycle) {
      const result = await lifecycle.queryFulfilled.catch(() => null);
      if (result?.meta?.isStored) refetchEntry(argument, lifecycle);
    },

    // Other queries write to the same record.
    async onCacheEntryAdded(argument, lifecycle) {
      const unsubscribe = getRecord(argument).subscribe(() => {
        if (!lifecycle.getCacheEntry().data) return;
        const storedData = selectStored(argument);
        if (storedData === undefined) refetchEntry(argument, lifecycle);
        else lifecycle.updateCachedData(() => storedData);
      });
      await lifecycle.cacheEntryRemoved;
      unsubscribe();
    },
  };
}

/**
 * Defines a query that always answers from the device.
 *   read(services)                 its data
 *   subscribe(services, onChange)  returns the functions that end its subscriptions
 */
export function defineDeviceQuery({ read, subscribe }) {
  return {
    queryFn: (_, { extra: services }) => ({ data: read(services) }),

    async onCacheEntryAdded(_, lifecycle) {
      const services = lifecycle.extra;
      const handleChange = () =>
        lifecycle.updateCachedData(() => read(services));
      const unsubscribeFunctions = subscribe(services, handleChange);
      await lifecycle.cacheEntryRemoved;
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
