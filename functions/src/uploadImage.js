import { imageUploadSchema } from "../../domain/images.js";
import { storeContentImage } from "./images/contentImages.js";
import { defineCallable } from "./common/endpoints.js";

export const uploadImage = defineCallable(
  {
    role: "editor",
    schema: imageUploadSchema,
    memory: "1GiB",
    concurrency: 10,
  },
  async ({ photo }) => ({ imageUrl: await storeContentImage(photo) }),
);
