import { createContext, use, useState } from "react";
import { useSelector } from "react-redux";
import { useImageUri } from "../../src/hooks/useImageUri.js";
import { selectIsOffline } from "../../src/redux/connectivitySlice.js";
import { FramedImage } from "./FramedImage.js";

export const ImageCachePolicyContext = createContext("memory-disk");

/** A content image. Without `alt` it is decorative. */
export function TownImage({ imageUrl, size = "thumb", ...imageProps }) {
  const cachePolicy = use(ImageCachePolicyContext);
  const uri = useImageUri(imageUrl, size);
  const thumbnailUri = useImageUri(imageUrl, "thumb");
  const [failedUri, setFailedUri] = useState(null);
  const isOffline = useSelector(selectIsOffline);
  // Offline, the thumbnail that a list has cached replaces a full size that was never loaded.
  const shownUri = isOffline && failedUri === uri ? thumbnailUri : uri;
  return (
    <FramedImage
      {...imageProps}
      source={shownUri}
      cachePolicy={cachePolicy}
      recyclingKey={shownUri}
      onError={() => setFailedUri(uri)}
    />
  );
}
