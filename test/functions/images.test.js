import "../emulator/environment.js";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, test } from "node:test";
import { expect } from "expect";
import { buildImageUrl, getImageId } from "../../domain/images.js";
import { DAY_MS } from "../../domain/townTime.js";
import { releaseDueImages } from "../../functions/src/images/contentImages.js";
import {
  callFunction,
  countDocuments,
  createStaff,
  createUser,
  fetchImage,
  getPastAuthTime,
  readDocument,
  resetBackend,
} from "../support/backend.js";
import { buildReportInput, seedContent } from "../support/fixtures.js";
import {
  createCameraJpeg,
  createJpeg,
  createNoiseJpeg,
  inspectPhoto,
  UPRIGHT_CAMERA_PHOTO,
} from "../support/photos.js";

const jpeg = await createJpeg();
let device;
let editor;

beforeEach(async () => {
  await resetBackend();
  [device, editor] = await Promise.all([createUser(), createStaff(["editor"])]);
});

async function sendPhotos(...photos) {
  const input = buildReportInput({
    photos: photos.map((photo) => photo.toString("base64")),
  });
  await callFunction(device, "createReport", input);
  return (await readDocument(`reports/${input.id}`)).photoUrls[0];
}

async function uploadImage(photo) {
  return (
    await callFunction(editor, "uploadImage", {
      photo: photo.toString("base64"),
    })
  ).imageUrl;
}

async function downloadImage(imageUrl, size) {
  return Buffer.from(
    await (await fetchImage(imageUrl, { size, user: device })).arrayBuffer(),
  );
}

function releaseImage(imageUrl) {
  return callFunction(editor, "releaseImages", {
    imageIds: [getImageId(imageUrl)],
  });
}

describe("encoding", () => {
  for (const storePhoto of [sendPhotos, uploadImage]) {
    test(`${storePhoto.name} stores a camera photo upright, scaled and without metadata`, async () => {
      const imageUrl = await storePhoto(await createCameraJpeg());
      expect(await inspectPhoto(await downloadImage(imageUrl))).toEqual(
        UPRIGHT_CAMERA_PHOTO,
      );
    });
  }

  test("three incompressible photos fit their documents", async () => {
    const noise = await createNoiseJpeg();
    const imageUrl = await sendPhotos(noise, noise, noise);
    expect((await downloadImage(imageUrl, "full")).length).toBeLessThanOrEqual(
      1_000_000,
    );
    expect((await downloadImage(imageUrl, "thumb")).length).toBeLessThanOrEqual(
      13_000,
    );
  });
});

describe("image", () => {
  test("serves a content image to anyone, as immutable", async () => {
    const { status, headers } = await fetchImage(await uploadImage(jpeg));
    expect([
      status,
      headers.get("content-type"),
      headers.get("cache-control"),
    ]).toEqual([200, "image/jpeg", "public, max-age=31536000, immutable"]);
  });

  test("serves a report's photo to its device and to current handlers only", async () => {
    const imageUrl = await sendPhotos(jpeg);
    const getHttpStatus = async (user) =>
      (await fetchImage(imageUrl, { user })).status;

    expect({
      device: await getHttpStatus(device),
      handler: await getHttpStatus(await createStaff(["handler"])),
      nobody: await getHttpStatus(null),
      otherDevice: await getHttpStatus(await createUser()),
      editor: await getHttpStatus(editor),
      removedHandler: await getHttpStatus(
        await createUser({ roles: ["handler"] }),
      ),
      expiredHandler: await getHttpStatus(
        await createStaff(["handler"], { auth_time: getPastAuthTime(31) }),
      ),
    }).toEqual({
      device: 200,
      handler: 200,
      nobody: 401,
      otherDevice: 403,
      editor: 403,
      removedHandler: 403,
      expiredHandler: 401,
    });
  });

  test("forbids caching a report's photo", async () => {
    const { headers } = await fetchImage(await sendPhotos(jpeg), {
      user: device,
    });
    expect(headers.get("cache-control")).toBe("private, no-store");
  });

  test("answers 404 for an unknown id", async () => {
    expect((await fetchImage(buildImageUrl(randomUUID()))).status).toBe(404);
  });
});

describe("clean-up", () => {
  test("releaseImages deletes an unused image", async () => {
    await releaseImage(await uploadImage(jpeg));
    expect(await countDocuments("images")).toBe(0);
  });

  test("releaseImages keeps an image that a draft's text uses", async () => {
    const imageUrl = await uploadImage(jpeg);
    await seedContent("infoPages", [
      { status: "draft", body: `![Plan](${imageUrl})` },
    ]);
    await releaseImage(imageUrl);
    expect(await countDocuments("images")).toBe(2);
  });

  test("releaseImages cannot delete a report's photo", async () => {
    await releaseImage(await sendPhotos(jpeg));
    expect(await countDocuments("images")).toBe(2);
  });

  test("an abandoned upload is deleted once its check is due", async () => {
    await uploadImage(jpeg);
    await releaseDueImages(Date.now() + 59 * DAY_MS);
    expect(await countDocuments("images")).toBe(2);
    await releaseDueImages(Date.now() + 61 * DAY_MS);
    expect(await countDocuments("images")).toBe(0);
  });
});
