import { useState } from "react";
import { radii } from "../../src/theme/index.js";
import { TownImage } from "./TownImage.js";

const DEFAULT_ASPECT_RATIO = 1.6;

/** A full-width image in its own proportions, so that a poster is never cropped. */
export function ArticleImage({ imageUrl, alt }) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  if (!imageUrl) return null;
  return (
    <TownImage
      imageUrl={imageUrl}
      size="full"
      alt={alt}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={{ width: "100%", aspectRatio, borderRadius: radii.card }}
    />
  );
}
