import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { expect } from "expect";
import { buildImageUrl, removeImages } from "../../domain/images.js";

test("removeImages removes only the given images, from URL fields and from Markdown", () => {
  const removedId = randomUUID();
  const [removedUrl, keptUrl] = [removedId, randomUUID()].map(buildImageUrl);
  const fields = {
    imageUrl: removedUrl,
    body: `A ![un](${removedUrl}) B ![deux](${keptUrl})`,
    lat: 47,
  };

  expect(removeImages(fields, [removedId])).toEqual({
    imageUrl: null,
    body: `A  B ![deux](${keptUrl})`,
    lat: 47,
  });
});
