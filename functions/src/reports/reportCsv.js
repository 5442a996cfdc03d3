import { stringify } from "csv-stringify/sync";
import { REPORT_LABELS } from "../../../domain/reports/labels.js";
import { formatInstant } from "../../../domain/timeFormat.js";
import { findLabel, town } from "../../../domain/town.js";

function formatCellTime(instant) {
  return instant ? formatInstant(instant, "numericDateTime", "fr") : "";
}

const COLUMNS = [
  { field: "reference", heading: "Référence" },
  { field: "createdAt", heading: "Reçu le", format: formatCellTime },
  {
    field: "category",
    heading: "Catégorie",
    format: (key) => REPORT_LABELS.fr.categories[key],
  },
  {
    field: "status",
    heading: "Statut",
    format: (key) => REPORT_LABELS.fr.statuses[key],
  },
  {
    field: "serviceKey",
    heading: "Service",
    format: (key) => findLabel(town.services, key, "fr"),
  },
  { field: "description", heading: "Description" },
  { field: "lat", heading: "Latitude" },
  { field: "lon", heading: "Longitude" },
  { field: "closedAt", heading: "Clos le", format: formatCellTime },
];

export const EXPORTED_FIELDS = COLUMNS.map((column) => column.field);

/** Builds CSV in French Excel's dialect: BOM, semicolons, CRLF and decimal commas. */
export function buildReportCsv(reports) {
  const rows = reports.map((report) =>
    COLUMNS.map(({ field, format }) =>
      format ? format(report[field]) : report[field],
    ),
  );
  return stringify([COLUMNS.map((column) => column.heading), ...rows], {
    bom: true,
    delimiter: ";",
    record_delimiter: "windows",
    quoted_match: "\n",
    escape_formulas: true,
    cast: {
      // Formula escaping would turn a negative coordinate into text.
      number: (value) => ({
        value: value.toFixed(6).replace(".", ","),
        escape_formulas: false,
      }),
    },
  });
}
