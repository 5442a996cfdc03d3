// The three sources of a report's photo, each usable as PhotoStrip's `Photo`.
import { useMemo } from "react";
import { FramedImage } from "../../../components/media/FramedImage.js";
import { useImageUri } from "../../hooks/useImageUri.js";
import {
  useGetAuthHeadersQuery,
  useGetLocalPhotoUriQuery,
} from "../../redux/photosApi.js";

function ServerPhoto({ sessionName, photo: imageUrl, size, ...imageProps }) {
  const uri = useImageUri(imageUrl, size);
  // An ID token lasts an hour, so it is checked each time a photo opens.
  const { data: headers } = useGetAuthHeadersQuery(sessionName, {
    refetchOnMountOrArgChange: true,
  });
  // In a browser, expo-image downloads again whenever `source` is a new object.
  const source = useMemo(() => headers && { uri, headers }, [uri, headers]);
  return <FramedImage {...imageProps} source={source} cachePolicy="memory" />;
}

export function LocalPhoto({ photo: photoId, size: _size, ...imageProps }) {
  const { currentData: uri } = useGetLocalPhotoUriQuery(photoId);
  return <FramedImage {...imageProps} source={uri} cachePolicy="memory" />;
}

export function ResidentPhoto(props) {
  return <ServerPhoto {...props} sessionName="device" />;
}

export function HandlerPhoto(props) {
  return <ServerPhoto {...props} sessionName="staff" />;
}
