import { useState } from "react";
import { radii } from "../../src/theme/index.js";
import { TownImage } from "./TownImage.js";

const DEFAULT_ASPECT_RATIO = 1.6;

/** A full-width image in its own proportions, so that a poster is never cropped. */
export function ArticleImage({ imageUrl, alt }) {
  const [aspectRatios, setAspectRatios] = useState({});
  const aspectRatio = aspectRatios[imageUrl] ?? DEFAULT_ASPECT_RATIO;

  // Android reloads a resized image and reports its rounded size, so only the first load counts.
  function handleLoad({ source }) {
    if (!aspectRatios[imageUrl])
      setAspectRatios({ [imageUrl]: source.width / source.height });
  }

  if (!imageUrl) return null;
  return (
    <TownImage
      imageUrl={imageUrl}
      size="full"
      alt={alt}
      onLoad={handleLoad}
      style={{ width: "100%", aspectRatio, borderRadius: radii.card }}
    />
  );
}
