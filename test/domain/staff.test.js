import { describe, test } from "node:test";
import { expect } from "expect";
import {
  getEffectiveRoles,
  getSessionExpiry,
  signInSchema,
} from "../../domain/staff.js";
import { validateInput } from "../../domain/validation.js";

describe("staff", () => {
  test("a session ends 30 days after sign-in", () => {
    expect(getSessionExpiry(Date.parse("2027-01-01T09:00Z") / 1000)).toBe(
      Date.parse("2027-01-31T09:00Z"),
    );
  });

  test("a role needs both the claim and the staff document", () => {
    expect(getEffectiveRoles(["editor", "handler"], ["handler"])).toEqual([
      "handler",
    ]);
    expect(getEffectiveRoles(undefined, ["editor"])).toEqual([]);
    expect(getEffectiveRoles(["editor"], undefined)).toEqual([]);
  });

  test("an unknown role is ignored", () => {
    expect(getEffectiveRoles(["admin"], ["admin"])).toEqual([]);
  });

  test("sign-in normalises the address and leaves the password as typed", () => {
    const password = ` e\u0301${crypto.randomUUID()} `;
    expect(
      validateInput(signInSchema, { email: " Nom@Example.org ", password }),
    ).toEqual({ value: { email: "nom@example.org", password } });
  });
});
