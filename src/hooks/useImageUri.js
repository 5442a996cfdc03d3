import { useServices } from "./useServices.js";

/** Resolves a stored image URL to the address of its "full" or "thumb" size. */
export function useImageUri(imageUrl, size) {
  const { functionsUrl } = useServices().connection;
  return imageUrl && `${functionsUrl}/${imageUrl}&size=${size}`;
}
