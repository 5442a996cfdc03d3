import {
  subscribeToEditorItem,
  subscribeToEditorList,
} from "../firebase/editorReads.js";
import {
  deleteContentItem,
  saveContentItem,
  setContentStatus,
} from "../firebase/editorWrites.js";
import { callAsStaff, getUploadTimeout } from "../firebase/functions.js";
import { api, defineMutation } from "./api.js";
import { defineLiveListQuery, defineLiveQuery } from "./liveQuery.js";
import { defineStaffCall } from "./staffApi.js";

const BULK_OPTIONS = { timeout: 190_000 };

export const {
  useGetEditorListQuery,
  useGetEditorItemQuery,
  useSaveContentMutation,
  useSetContentStatusMutation,
  useDeleteContentMutation,
  useTakeOverContentMutation,
  useMoveContentMutation,
  usePublishBatchMutation,
  useUploadImageMutation,
  useImportContentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getEditorList: build.query(defineLiveListQuery(subscribeToEditorList)),
    getEditorItem: build.query(defineLiveQuery(subscribeToEditorItem)),
    saveContent: build.mutation(defineMutation(saveContentItem)),
    setContentStatus: build.mutation(defineMutation(setContentStatus)),
    deleteContent: build.mutation(defineMutation(deleteContentItem)),
    takeOverContent: build.mutation(defineStaffCall("takeOverContent")),
    moveContent: build.mutation(defineStaffCall("moveContent")),
    publishBatch: build.mutation(defineStaffCall("publishBatch", BULK_OPTIONS)),
    uploadImage: build.mutation(
      defineMutation((connection, photo) =>
        callAsStaff(
          connection,
          "uploadImage",
          { photo },
          { timeout: getUploadTimeout([photo]) },
        ),
      ),
    ),
    importContent: build.mutation(
      defineMutation((connection, { functionName, ...input }) =>
        callAsStaff(connection, functionName, input, BULK_OPTIONS),
      ),
    ),
  }),
});
