// In these tests, the content of an image file is the JSON `{width, height}`.
import { File, Paths } from "expo-file-system";

export const SaveFormat = { JPEG: "jpeg" };

function createImage(size) {
  return {
    ...size,
    release: jest.fn(),
    async saveAsync({ format, compress }) {
      const file = new File(Paths.cache, "encoded.jpg");
      file.create({ overwrite: true });
      return {
        uri: file.uri,
        base64: btoa(JSON.stringify({ ...size, format, compress })),
      };
    },
  };
}

function scaleSize({ width, height }, target) {
  if (!target) return { width, height };
  const scale = target.width ? target.width / width : target.height / height;
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize;
    return {
      release: jest.fn(),
      resize(size) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const sourceSize = JSON.parse(await new File(uri).text());
        return createImage(scaleSize(sourceSize, targetSize));
      },
    };
  },
};
