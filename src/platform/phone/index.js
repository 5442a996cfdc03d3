import { announceMessage } from "./announcements.js";
import { addToCalendar } from "./calendar.js";
import { DateTimeInput } from "./DateTimeInput.js";
import { canEmbedPage, EmbeddedPage } from "./EmbeddedPage.js";
import {
  deleteSharedFiles,
  readPickedFile,
  shareFile,
  shareText,
} from "./sharing.js";
import { List } from "./List.js";
import { buildMapsUrl } from "./mapsUrl.js";
import { MapView } from "./MapView.js";
import { notificationPermission } from "./notificationPermission.js";
import { deleteTemporaryFile, photoStore } from "./photoStore.js";

/** The parts that differ between the phone and the browser; see docs/architecture.md. */
export const phonePlatform = {
  List,
  MapView,
  EmbeddedPage,
  DateTimeInput,
  photoStore,
  notificationPermission,
  addToCalendar,
  announceMessage,
  buildMapsUrl,
  canEmbedPage,
  deleteTemporaryFile,
  deleteSharedFiles,
  readPickedFile,
  shareFile,
  shareText,
};
