// A layout is one possible position of a label, in pixels at one zoom:
// {anchor, runs: [{text, point, angle}], boxes}. Its boxes cover all that it draws.
import { createBox } from "./geometry.js";
import { measurePath } from "./paths.js";
import { measureGlyphs, measureText, wrapText } from "./text.js";

export const MARKER_SIZE = 20;

const BOX_PADDING = 4;
const MAX_LINE_COUNT = 3;
const CANDIDATE_SPACING = 12;
const TANGENT_RADIUS = 7;
const MAX_GLYPH_TURN = 0.25;
const MAX_LABEL_TURN = 0.9;
// The tolerance past the vertical lets a winding north-south street have a label.
const MAX_GLYPH_ANGLE = Math.PI / 2 + 0.15;

function layOutGlyph({ character, width }, line, distance, size) {
  const point = line.getPoint(distance);
  const [fromX, fromY] = line.getPoint(distance - TANGENT_RADIUS);
  const [toX, toY] = line.getPoint(distance + TANGENT_RADIUS);
  const angle = Math.atan2(toY - fromY, toX - fromX);
  const cos = Math.abs(Math.cos(angle));
  const sin = Math.abs(Math.sin(angle));
  const box = createBox(
    point,
    width * cos + size * sin + BOX_PADDING,
    width * sin + size * cos + BOX_PADDING,
  );
  return { text: character, point, angle, box };
}

function isLegible(runs) {
  const angles = runs.map((run) => run.angle);
  return (
    angles.every((angle) => Math.abs(angle) <= MAX_GLYPH_ANGLE) &&
    angles
      .slice(1)
      .every(
        (angle, index) => Math.abs(angle - angles[index]) <= MAX_GLYPH_TURN,
      ) &&
    Math.max(...angles) - Math.min(...angles) <= MAX_LABEL_TURN
  );
}

/** Yields the left-to-right layouts of `text` along `path`, from its middle outwards. */
export function* generateLineLayouts(text, style, path) {
  const forward = measurePath(path);
  const backward = measurePath(path.toReversed());
  const width = measureText(text, style);
  const slack = forward.length - width;
  if (slack < 0) return;
  const glyphs = measureGlyphs(text, style);

  for (let shift = 0; shift <= slack / 2; shift += CANDIDATE_SPACING) {
    for (const start of new Set([slack / 2 - shift, slack / 2 + shift])) {
      const isRightward =
        forward.getPoint(start + width)[0] > forward.getPoint(start)[0];
      const [line, lineStart] = isRightward
        ? [forward, start]
        : [backward, slack - start];
      const runs = glyphs.map((glyph) =>
        layOutGlyph(glyph, line, lineStart + glyph.offset, style.size),
      );
      if (!isLegible(runs)) continue;
      yield {
        anchor: forward.getPoint(start + width / 2),
        runs,
        boxes: runs.map((run) => run.box),
      };
    }
  }
}

/** Yields the horizontal layouts of `text`: around its marker, or on `anchor` without one. */
export function* generatePointLayouts(text, style, anchor) {
  const lines = wrapText(text, style);
  if (lines.length > MAX_LINE_COUNT) return;
  const lineHeight = style.size + 2;
  const width =
    Math.max(...lines.map((line) => measureText(line, style))) + BOX_PADDING;
  const height = lines.length * lineHeight + BOX_PADDING;
  const shiftX = (width + MARKER_SIZE) / 2 + 1;
  const shiftY = (height + MARKER_SIZE) / 2;
  const sideOffsets = [
    [0, shiftY],
    [0, -shiftY],
    [shiftX, 0],
    [-shiftX, 0],
  ];
  const offsets = style.icon ? sideOffsets : [[0, 0], ...sideOffsets];
  const markerBoxes = style.icon ? [createBox(anchor, MARKER_SIZE)] : [];

  for (const [offsetX, offsetY] of offsets) {
    const x = anchor[0] + offsetX;
    const y = anchor[1] + offsetY;
    const runs = lines.map((line, index) => ({
      text: line,
      point: [x, y + (index - (lines.length - 1) / 2) * lineHeight],
      angle: 0,
    }));
    yield {
      anchor,
      runs,
      boxes: [createBox([x, y], width, height), ...markerBoxes],
    };
  }
}
