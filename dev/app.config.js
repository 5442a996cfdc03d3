export { default } from "../app.config.js";
