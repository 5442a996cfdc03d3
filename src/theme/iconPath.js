/** Returns the SVG path data of a Material Design icon, which is always one path on a 24×24 grid. */
export function getIconPath(icon) {
  return / d="([^"]+)"/.exec(icon.body)[1];
}
