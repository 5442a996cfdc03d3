import { imageReleaseSchema } from "../../domain/images.js";
import { releaseContentImage } from "./images/contentImages.js";
import { defineCallable } from "./common/endpoints.js";

export const releaseImages = defineCallable(
  { role: "editor", schema: imageReleaseSchema },
  async ({ imageIds }) => {
    await Promise.all([...new Set(imageIds)].map(releaseContentImage));
    return {};
  },
);
