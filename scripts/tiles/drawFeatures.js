// A view is {context, zoom, box}: a tile's canvas and its box in pixels at `zoom`.
import { getBoxCorners } from "./geometry.js";
import { getZoomScale, MAX_ZOOM, TILE_SIZE } from "./projection.js";
import {
  AREA_STYLES,
  COLORS,
  LINE_STYLES,
  OUTSIDE_FADE_OPACITY,
} from "./style.js";

const OUTLINE_MIN_ZOOM = 17;
// Above 0.5, so that streets stay visible when zoomed out.
const WIDTH_RATIO_PER_ZOOM = 0.58;

// The canvas transform is single-precision, too coarse for world pixels.
function tracePaths({ context, zoom, box }, paths) {
  const scale = getZoomScale(zoom);
  context.beginPath();
  for (const path of paths) {
    path.forEach(([worldX, worldY], index) => {
      const x = worldX * scale - box.minX;
      const y = worldY * scale - box.minY;
      if (index === 0) context.moveTo(x, y);
      else context.lineTo(x, y);
    });
  }
}

function strokePath(context, { color, width, cap = "butt", dash = [] }) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.lineCap = cap;
  context.lineJoin = "round";
  context.setLineDash(dash);
  context.stroke();
}

/** Returns the `features` that are visible at `zoom`, as {paths, style} in drawing order. */
function applyStyles(features, styles, zoom) {
  return Object.entries(styles)
    .filter(([, style]) => zoom >= style.minZoom)
    .flatMap(([kind, style]) =>
      features
        .filter((feature) => feature.kind === kind)
        .map(({ paths }) => ({ paths, style })),
    );
}

export function drawAreas(view, areas) {
  const { context, zoom } = view;
  for (const { paths, style } of applyStyles(areas, AREA_STYLES, zoom)) {
    tracePaths(view, paths);
    context.fillStyle = style.fill;
    context.fill("evenodd");
    if (style.outline && zoom >= OUTLINE_MIN_ZOOM) {
      strokePath(context, { color: style.outline, width: 1 });
    }
  }
}

export function drawLines(view, lines) {
  const { context, zoom } = view;
  const styledLines = applyStyles(lines, LINE_STYLES, zoom);
  const getWidth = (style) =>
    Math.max(1, style.width * WIDTH_RATIO_PER_ZOOM ** (MAX_ZOOM - zoom));

  // All casings come first, so that none crosses a junction.
  for (const { paths, style } of styledLines) {
    if (!style.casing) continue;
    const width = getWidth(style);
    tracePaths(view, paths);
    strokePath(context, {
      color: style.casing,
      width: width + Math.min(2, width / 2),
    });
  }
  for (const { paths, style } of styledLines) {
    const width = getWidth(style);
    tracePaths(view, paths);
    strokePath(context, { color: style.color, width, cap: "round" });
    if (style.dashColor && zoom >= OUTLINE_MIN_ZOOM) {
      strokePath(context, {
        color: style.dashColor,
        width: width / 2,
        dash: [10, 10],
      });
    }
  }
}

function fillOutside(view, rings, opacity) {
  const { context } = view;
  tracePaths(view, rings);
  context.rect(0, 0, TILE_SIZE, TILE_SIZE);
  context.fillStyle = COLORS.land;
  context.globalAlpha = opacity;
  context.fill("evenodd");
  context.globalAlpha = 1;
}

export function eraseOutsideExtent(view, extent) {
  fillOutside(view, [getBoxCorners(extent)], 1);
}

export function drawBoundary(view, { rings }) {
  fillOutside(view, rings, OUTSIDE_FADE_OPACITY);
  tracePaths(view, rings);
  strokePath(view.context, { color: COLORS.rail, width: 1.5, dash: [7, 4] });
}
