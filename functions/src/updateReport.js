import { getImageId } from "../../domain/images.js";
import { reportUpdateSchema } from "../../domain/reports/schemas.js";
import { deleteImageDocuments } from "./images/imageDocuments.js";
import { commitReportEvent } from "./reports/commitReportEvent.js";
import { defineCallable } from "./common/endpoints.js";
import { Refusal } from "./common/Refusal.js";

const CHANGE_PLANNERS = {
  reply: ({ type, publicReply }) => ({ event: { type, publicReply } }),
  note: ({ type, note }) => ({ event: { type, note } }),
  category: ({ type, category }) => ({
    event: { type, category },
    reportFields: { category },
  }),
  service: ({ type, serviceKey }) => ({
    event: { type, serviceKey },
    reportFields: { serviceKey },
  }),
  photoRemoval: ({ type, photoUrl }, { report, transaction }) => {
    if (!report.photoUrls.includes(photoUrl))
      throw new Refusal("not-found", "missing");
    deleteImageDocuments(transaction, getImageId(photoUrl));
    return {
      event: { type },
      reportFields: {
        photoUrls: report.photoUrls.filter((url) => url !== photoUrl),
      },
    };
  },
};

export const updateReport = defineCallable(
  { role: "handler", schema: reportUpdateSchema },
  async (update, { uid }) => {
    await commitReportEvent(
      { reportId: update.reportId, eventId: update.id, staffId: uid },
      (context) => CHANGE_PLANNERS[update.type](update, context),
    );
    return {};
  },
);
