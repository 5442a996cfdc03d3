import { describe, test } from "node:test";
import { expect } from "expect";
import * as fc from "fast-check";
import {
  buildMailUrl,
  buildPhoneUrl,
  isAllowedLink,
} from "../../domain/contact.js";
import {
  emailSchema,
  phoneSchema,
  webUrlSchema,
} from "../../domain/fieldSchemas.js";
import { canonicalizeText } from "../../domain/text.js";
import { validateInput } from "../../domain/validation.js";
import { checkProperty, textArbitrary } from "./properties.js";

const FIELDS = [
  {
    name: "an e-mail address",
    schema: emailSchema,
    reason: "invalidEmail",
    typedForms: {
      "nom@example.org": [" Nom@Example.org ", "mailto:nom@example.org"],
      "j.d'arc+ville@example.org": ["J.d’Arc+ville@example.org"],
    },
    invalidValues: [
      "nom",
      "nom@example",
      "nom@@example.org",
      "a b@example.org",
      "a@example.org, b@example.org",
      "a@example.org?bcc=b",
    ],
  },
  {
    name: "a phone number",
    schema: phoneSchema,
    reason: "invalidPhone",
    typedForms: {
      "02 61 91 00 00": [
        "0261910000",
        "02.61.91.00.00",
        "02-61-91-00-00",
        "+33 2 61 91 00 00",
        "+33 (0)2 61 91 00 00",
        "0033261910000",
        "\u202a02\u00a061\u202f91 00 00\u202c",
      ],
      "+442079460000": ["+44 20 7946 0000"],
      112: [" 112 "],
      3949: ["39 49"],
    },
    invalidValues: [
      "02 61 91 00",
      "02 61 91 00 00 0",
      "accueil",
      "2",
      "+33 2 61 91 00",
    ],
  },
  {
    name: "a web address",
    schema: webUrlSchema,
    reason: "invalidUrl",
    typedForms: {
      "https://www.example.org": [
        " www.example.org ",
        "Https://www.example.org",
      ],
      "https://example.org:8443/a": ["example.org:8443/a"],
      "http://example.org/Mag%2012.pdf": ["http://example.org/Mag 12.pdf"],
    },
    invalidValues: [
      "javascript:alert(1)",
      "ftp://example.org",
      "tel:0261910000",
      "nom@example.org",
      "mairie",
      "www.exam ple.org",
    ],
  },
];

for (const { name, schema, reason, typedForms, invalidValues } of FIELDS) {
  describe(name, () => {
    for (const [value, inputs] of Object.entries(typedForms)) {
      test(`is stored as ${value} however it is typed`, () => {
        for (const input of [value, ...inputs])
          expect(validateInput(schema, input)).toEqual({ value });
      });
    }

    for (const input of invalidValues) {
      test(`is refused as "${input}"`, () => {
        expect(validateInput(schema, input)).toMatchObject({
          errors: [{ reason }],
        });
      });
    }
  });
}

describe("links", () => {
  test("a user's text adds no header to a mailto link", () => {
    const text = textArbitrary.map(canonicalizeText);
    checkProperty(fc.oneof(text, fc.constant("&bcc=a@example.org")), (body) => {
      const url = new URL(buildMailUrl("nom@example.org", { body }));
      expect([...url.searchParams]).toEqual([
        ["body", body.replaceAll("\n", "\r\n")],
      ]);
    });
  });

  test("every kind of line end becomes one CRLF", () => {
    expect(buildMailUrl("a@example.org", { body: "a\r\nb\nc" })).toBe(
      "mailto:a@example.org?body=a%0D%0Ab%0D%0Ac",
    );
  });

  test("a percent sign in the recipient is escaped", () => {
    expect(buildMailUrl("a%0ab@example.org")).toBe(
      "mailto:a%250ab@example.org",
    );
  });

  test("a phone link has no separators", () => {
    expect(buildPhoneUrl("02 61 91 00 00")).toBe("tel:0261910000");
  });

  test("only https, http, mailto and tel are opened", () => {
    const allowedUrls = [
      "https://example.org",
      "HTTP://example.org",
      "mailto:a@example.org",
      "tel:112",
    ];
    const otherUrls = [
      "javascript:alert(1)",
      "file:///a",
      "data:text/html,a",
      "sms:112",
      "//example.org",
      "a\nhttps://example.org",
    ];
    expect([...allowedUrls, ...otherUrls].filter(isAllowedLink)).toEqual(
      allowedUrls,
    );
  });
});
