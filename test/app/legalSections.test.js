import { describe, test } from "node:test";
import { expect } from "expect";
import { INBOX_RETENTION_MS } from "../../domain/alerts.js";
import {
  CLOSED_REPORT_MONTHS,
  REGISTRATION_MONTHS,
} from "../../domain/retention.js";
import { town } from "../../domain/town.js";
import { DAY_MS } from "../../domain/townTime.js";
import {
  buildLegalSections,
  LEGAL_DOCUMENTS,
} from "../../src/features/privacy/legalSections.js";
import { english, french } from "./locales.js";

function renderDocument(name, locale, legalSettings = {}) {
  const settings = { ...town, legal: { ...town.legal, ...legalSettings } };
  return buildLegalSections(name, settings, locale)
    .flatMap(({ title, text }) => [title, text])
    .join(" ")
    .replace(/\s/g, " ");
}

for (const locale of [french, english]) {
  describe(`legal documents in ${locale.language}`, () => {
    for (const name of LEGAL_DOCUMENTS) {
      test(`${name} is filled from the town's settings`, () => {
        const text = renderDocument(name, locale, {
          publisher: "Ville d'Ys & Ker",
        });
        expect(text).toContain("Ville d'Ys & Ker");
        expect(text).not.toMatch(/[{}]|undefined|null|\[object|legal\.\w/);
      });
    }

    test("the stated retention periods are the enforced ones", () => {
      const periods = renderDocument("privacy", locale).match(
        /\d+(?= (mois|months|jours|days))/g,
      );
      expect(periods.map(Number)).toEqual([
        CLOSED_REPORT_MONTHS,
        INBOX_RETENTION_MS / DAY_MS,
        REGISTRATION_MONTHS,
      ]);
    });
  });
}

describe("the accessibility statement", () => {
  test("claims no audit until the town enters one", () => {
    const settings = { accessibilityAudit: null };
    expect(renderDocument("accessibility", french, settings)).toMatch(
      /Aucun audit.*non conforme/,
    );
    expect(renderDocument("accessibility", english, settings)).toMatch(
      /No accessibility audit.*non-compliant/,
    );
  });

  for (const [compliancePercent, level] of [
    [49, "non"],
    [50, "partiellement"],
    [99, "partiellement"],
    [100, "totalement"],
  ]) {
    test(`an audit at ${compliancePercent}% is "${level} conforme"`, () => {
      const accessibilityAudit = {
        compliancePercent,
        auditor: "Cabinet Exemple",
        date: "2027-03-01",
      };
      expect(
        renderDocument("accessibility", french, { accessibilityAudit }),
      ).toMatch(
        new RegExp(
          `est ${level} conforme.*1er mars 2027 par Cabinet Exemple.* ${compliancePercent} %`,
        ),
      );
    });
  }
});
