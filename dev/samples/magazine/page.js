import { readFile } from "node:fs/promises";
import { formatInstant } from "../../../domain/timeFormat.js";
import { town } from "../../../domain/town.js";
import { FONT_PATHS } from "../fonts.js";
import { renderIllustration } from "../illustrations/index.js";
import { SCENES } from "../illustrations/scenes/index.js";
import { applyFrenchSpacing } from "../typography.js";
import { getIssueInstant, MAGAZINE_ISSUES } from "./issues.js";

async function renderImageTag(name, alt = SCENES[name].alt) {
  const jpeg = await renderIllustration(name);
  return `<img alt="${alt}" src="data:image/jpeg;base64,${jpeg.toString("base64")}">`;
}

async function renderStyles(accentColor) {
  const fontFaces = await Promise.all(
    Object.entries(FONT_PATHS).map(
      async ([weight, path]) => `@font-face {
        font-family: "Public Sans";
        font-weight: ${weight};
        src: url(data:font/ttf;base64,${await readFile(path, "base64")});
      }`,
    ),
  );
  const rules = await readFile(new URL("page.css", import.meta.url), "utf8");
  return `${fontFaces.join("")} :root { --accent: ${accentColor}; } ${rules}`;
}

async function renderCover(issue, now) {
  const month = formatInstant(getIssueInstant(issue, now), "monthYear", "fr");
  return `<header>
    <div class="masthead">
      <p class="brand">${town.name} <span>le mag</span></p>
      <p>N° ${issue.number} · ${month}</p>
    </div>
    ${await renderImageTag(issue.scene)}
    <h1>${issue.title}</h1>
  </header>`;
}

async function renderEditorial(paragraphs) {
  return `<section class="editorial">
    ${await renderImageTag("portrait-helene-marchand", "Hélène Marchand, portrait dessiné")}
    <div>
      <p class="kicker">Le mot de la maire</p>
      <h2>Chères habitantes, chers&nbsp;habitants</h2>
      ${paragraphs.map((text) => `<p>${text}</p>`).join("")}
      <p><strong>Hélène Marchand</strong><br>Maire de ${town.name}</p>
    </div>
  </section>`;
}

async function renderFeature({ title, lead, scene, sections, quote, figures }) {
  return `<section class="feature">
    <p class="kicker">Le dossier</p>
    <h2>${title}</h2>
    <p class="lead">${lead}</p>
    ${await renderImageTag(scene)}
    <div class="columns">
      ${sections.map(({ heading, text }) => `<div><h3>${heading}</h3><p>${text}</p></div>`).join("")}
    </div>
    <figure>
      <blockquote>« ${quote.text} »</blockquote>
      <figcaption>${quote.author}</figcaption>
    </figure>
    <ul class="figures">
      ${figures.map(([value, label]) => `<li><strong>${value}</strong> ${label}</li>`).join("")}
    </ul>
  </section>`;
}

async function renderBriefs(briefs) {
  const articles = await Promise.all(
    briefs.map(
      async ({ title, scene, text }) =>
        `<article>${await renderImageTag(scene)}<h3>${title}</h3><p>${text}</p></article>`,
    ),
  );
  return `<section>
    <p class="kicker">En bref</p>
    <h2>Au fil des quartiers</h2>
    <div class="columns">${articles.join("")}</div>
  </section>`;
}

function renderColophon() {
  const { address, phone } = town.townHall;
  return `<footer>
    <p><strong>${town.name} le mag</strong>, le magazine de la Ville</p>
    <p>Directrice de la publication : ${town.legal.publicationDirector}<br>${address}<br>${phone}</p>
  </footer>`;
}

/** Returns issue `number` as a self-contained HTML page, or null if there is no such issue. */
export async function renderMagazineIssue(number, now) {
  const issue = MAGAZINE_ISSUES.find(
    (candidate) => candidate.number === Number(number),
  );
  if (!issue) return null;

  const [styles, cover, ...sections] = await Promise.all([
    renderStyles(issue.color),
    renderCover(issue, now),
    renderEditorial(issue.editorial),
    renderFeature(issue.feature),
    renderBriefs(issue.briefs),
  ]);
  const body = `${cover}<main>${sections.join("")}</main>${renderColophon()}`;

  return `<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${town.name} le mag, numéro ${issue.number}</title>
    <style>${styles}</style>
  </head>
  <body>${applyFrenchSpacing(body)}</body>
</html>`;
}
