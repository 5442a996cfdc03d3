import { addToCalendar } from "./calendar.js";
import { DateTimeInput } from "./DateTimeInput.js";
import { canEmbedPage, EmbeddedPage } from "./EmbeddedPage.js";
import { readPickedFile, shareFile, shareText } from "./sharing.js";
import { convertHeif } from "./heif.js";
import { List } from "./List.js";
import { buildMapsUrl } from "./mapsUrl.js";
import { MapView } from "./MapView.js";
import { notificationPermission } from "./notificationPermission.js";
import { deleteTemporaryFile, photoStore } from "./photoStore.js";

export const browserPlatform = {
  List,
  MapView,
  EmbeddedPage,
  DateTimeInput,
  photoStore,
  notificationPermission,
  addToCalendar,
  buildMapsUrl,
  canEmbedPage,
  deleteTemporaryFile,
  convertHeif,
  readPickedFile,
  shareFile,
  shareText,
  setDocumentLanguage: (language) =>
    document.documentElement.setAttribute("lang", language),
};
