export { serveDevBuild as default } from "../../support/devBuild.js";
