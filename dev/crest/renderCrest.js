// Renders crest.svg to town/crest.png. Usage: node dev/crest/renderCrest.js
import path from "node:path";
import sharp from "sharp";

await sharp(path.join(import.meta.dirname, "crest.svg"))
  .png({ palette: true, colors: 128, dither: 0, effort: 10 })
  .toFile(path.join(import.meta.dirname, "../../town/crest.png"));
