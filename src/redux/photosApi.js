import { api, defineServerQuery } from "./api.js";

export const { useGetLocalPhotoUriQuery, useGetAuthHeadersQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getLocalPhotoUri: build.query({
        query:
          (photoId) =>
          (_, { platform }) =>
            platform.photoStore.getUri(photoId),
      }),

      /** The headers with which the "device" or "staff" session requests a report's photos. */
      getAuthHeaders: build.query(
        defineServerQuery(async (connection, sessionName) => {
          const { auth } = connection[sessionName];
          await auth.authStateReady();
          return {
            Authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
          };
        }),
      ),
    }),
  });
