export { buildSampleContent } from "./content/index.js";
export {
  ILLUSTRATION_NAMES,
  renderIllustration,
} from "./illustrations/index.js";
export { renderMagazineIssue } from "./magazine/page.js";
export { buildSampleReports } from "./reports/index.js";
