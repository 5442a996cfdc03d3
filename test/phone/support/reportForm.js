import { File, Paths } from "expo-file-system";
import { sendReport } from "../../../src/firebase/deviceData.js";
import { enterText, pressControl, t } from "./app.js";

export const DESCRIPTION = "Trou profond rue Foch";

export async function describeProblem() {
  await pressControl(t("reportLabels.categories.pothole"), "radio");
  await enterText(t("fields.description"), DESCRIPTION);
}

export async function placePin() {
  await pressControl(t("map.placePin"));
  await pressControl(t("map.confirm"));
}

/** Submits the form and returns the report that was sent, if any. */
export async function sendReportForm() {
  await pressControl(t("reports.form.submit"));
  return sendReport.mock.lastCall?.[1];
}

/** Writes an image of `size` to the cache directory, and returns the picker's result for it. */
export function createPickerResult(size) {
  const file = new File(Paths.cache, "picked.jpg");
  file.write(JSON.stringify(size));
  return { canceled: false, assets: [{ uri: file.uri }] };
}

export function decodePhoto(base64) {
  return JSON.parse(atob(base64));
}
