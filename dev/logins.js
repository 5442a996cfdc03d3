export const STAFF_LOGINS = {
  editor: {
    email: "redaction@clairvallon.example.org",
    password: "redaction-2027",
    roles: ["editor"],
  },
  handler: {
    email: "voirie@clairvallon.example.org",
    password: "voirie-2027",
    roles: ["handler"],
  },
  both: {
    email: "direction@clairvallon.example.org",
    password: "direction-2027",
    roles: ["editor", "handler"],
  },
};
