export const REFERENCE = /^R-\d{4}-\d{5}$/;
export const DESCRIPTION = "Trou profond devant le 12 rue Foch";

/** Fills the required fields of the open report form; the location comes from GPS. */
export async function fillReport(device, description = DESCRIPTION) {
  await device.choose("Pothole");
  await device.fillFields({ Description: description });
  await device.findText(/^GPS position/).waitFor();
}

export async function submitReport(device, description) {
  await fillReport(device, description);
  await device.press("Send the report");
}

export async function sendFirstReport(device) {
  await device.launch("/report");
  await submitReport(device);
  await device.findText(REFERENCE).waitFor();
}
