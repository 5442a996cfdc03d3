import { Path2D } from "@napi-rs/canvas";
import { getIconPath } from "../../src/theme/iconPath.js";
import { MARKER_SIZE } from "./labelLayout.js";
import { COLORS } from "./style.js";
import { getFont } from "./text.js";

const HALO_WIDTH = 3;
const ICON_SIZE = 12;
const ICON_VIEWBOX_SIZE = 24;
// The baseline's offset, in em, that centres Public Sans on a point.
const BASELINE_OFFSET = 0.34;

function drawAtPoint({ context, box }, { point, angle }, draw) {
  context.save();
  context.translate(point[0] - box.minX, point[1] - box.minY);
  context.rotate(angle);
  draw();
  context.restore();
}

function fillDisc(context, radius, color) {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

function drawMarker(context, { color, icon }) {
  fillDisc(context, MARKER_SIZE / 2, COLORS.white);
  fillDisc(context, MARKER_SIZE / 2 - 1, color);
  context.translate(-ICON_SIZE / 2, -ICON_SIZE / 2);
  context.scale(ICON_SIZE / ICON_VIEWBOX_SIZE, ICON_SIZE / ICON_VIEWBOX_SIZE);
  context.fillStyle = COLORS.white;
  context.fill(new Path2D(getIconPath(icon)));
}

export function drawLabel(view, { style, runs, anchor }) {
  const { context } = view;
  const baseline = style.size * BASELINE_OFFSET;
  context.font = getFont(style);
  context.textAlign = "center";
  context.fillStyle = style.color;
  context.strokeStyle = COLORS.white;
  context.lineWidth = HALO_WIDTH;
  context.lineJoin = "round";
  context.setLineDash([]);

  // All halos come first, so that none covers the previous glyph.
  for (const run of runs) {
    drawAtPoint(view, run, () => context.strokeText(run.text, 0, baseline));
  }
  for (const run of runs) {
    drawAtPoint(view, run, () => context.fillText(run.text, 0, baseline));
  }
  if (style.icon) {
    drawAtPoint(view, { point: anchor, angle: 0 }, () =>
      drawMarker(context, style),
    );
  }
}
