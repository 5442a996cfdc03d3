import { api } from "./api.js";

/**
 * Defines a query that follows the server and stores nothing on the device.
 * `subscribe(connection, argument, {onData, onError})` returns its unsubscribe function.
 */
export function defineLiveQuery(subscribe) {
  return {
    // This second subscription gives RTK Query its loading and error states.
    // Firestore serves both from one listener, so it costs no read.
    query: (argument) => (connection) => {
      let unsubscribe;
      return new Promise((onData, onError) => {
        unsubscribe = subscribe(connection, argument, { onData, onError });
      }).finally(() => unsubscribe?.());
    },

    async onCacheEntryAdded(
      arg,
      { extra: services, dispatch, getCacheEntry, cacheEntryRemoved },
    ) {
      const { endpointName } = getCacheEntry();
      const unsubscribe = subscribe(services.connection, arg, {
        onData: (value) =>
          dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }])),
      });
      await cacheEntryRemoved;
      unsubscribe();
    },
  };
}

/** Defines a live query of at most `argument.maxCount` items, whose data is `{items, hasMore}`. */
export function defineLiveListQuery(subscribe) {
  return defineLiveQuery((connection, argument, { onData, onError }) =>
    subscribe(connection, argument, {
      onData: (items) =>
        onData({ items, hasMore: items.length === argument.maxCount }),
      onError,
    }),
  );
}
