// SVG primitives. A drawing is a markup string or a nested array of drawings.

function serializeDrawing(drawing) {
  return [drawing].flat(Infinity).filter(Boolean).join("");
}

export function buildSvg({ width, height }, drawing) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${serializeDrawing(drawing)}</svg>`;
}

export function drawGroup(
  { x = 0, y = 0, scale = 1, angle = 0, isMirrored = false },
  ...children
) {
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scaleX} ${scale})">${serializeDrawing(children)}</g>`;
}

export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

export function drawRect(x, y, width, height, fill, radius = 0) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x, y, radiusX, radiusY, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x, y, radius, fill) {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(pathData, fill) {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData, color, width) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawRing(x, y, radius, color, width) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

/** Spreads `count` items over a box with the R2 low-discrepancy sequence, so output is deterministic. */
export function drawScatter(count, [left, top, width, height], drawItem) {
  return drawSeries(count, (index) =>
    drawItem(
      left + ((0.5 + index * 0.754878) % 1) * width,
      top + ((0.5 + index * 0.56984) % 1) * height,
      index,
    ),
  );
}
