import { parseArgs } from "node:util";
import { emailSchema } from "../domain/fieldSchemas.js";
import { STAFF_ROLES } from "../domain/staff.js";
import { validateInput } from "../domain/validation.js";

const USAGE = `Usage: npm run staff -- <command> --project <Firebase project id>

  add <email> <role>...     Create an account and print a link to set its password
  list                      List the staff and their roles
  roles <email> <role>...   Replace a person's roles
  remove <email>            End a person's access at once

Roles: ${STAFF_ROLES.join(", ")}`;

function parseEmail(text = "") {
  const { value, errors } = validateInput(emailSchema, text);
  if (errors) throw new Error(`"${text}" is not an e-mail address.`);
  return value;
}

function parseRoles(words) {
  const roles = [
    ...new Set(
      words
        .join(",")
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    ),
  ];
  if (roles.length === 0 || roles.some((role) => !STAFF_ROLES.includes(role))) {
    throw new Error(
      `Expected one or more of ${STAFF_ROLES.join(", ")} as roles, got "${words.join(" ")}".`,
    );
  }
  return roles;
}

const COMMANDS = {
  async add(accounts, [address, ...roleWords]) {
    const email = parseEmail(address);
    await accounts.addStaffMember({ email, roles: parseRoles(roleWords) });
    const link = await accounts.createPasswordLink(email);
    return `Added ${email}. Send them this link to set their password:\n${link}`;
  },
  async list(accounts) {
    const members = await accounts.listStaffMembers();
    const lines = members.map(
      ({ email, roles }) => `${email}\t${roles.join(", ")}`,
    );
    return lines.join("\n") || "No staff member yet.";
  },
  async roles(accounts, [address, ...roleWords]) {
    const member = { email: parseEmail(address), roles: parseRoles(roleWords) };
    await accounts.setStaffRoles(member);
    return `${member.email} now has: ${member.roles.join(", ")}.`;
  },
  async remove(accounts, [address]) {
    const email = parseEmail(address);
    await accounts.removeStaffMember(email);
    return `Removed ${email}.`;
  },
};

async function runCommand() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: "string" }, help: { type: "boolean" } },
  });
  if (values.help) return USAGE;

  const [commandName, ...commandArguments] = positionals;
  if (!Object.hasOwn(COMMANDS, commandName)) throw new Error(USAGE);
  const projectId =
    values.project ??
    process.env.GOOGLE_CLOUD_PROJECT ??
    process.env.GCLOUD_PROJECT;
  if (!projectId)
    throw new Error("Name the Firebase project with --project <id>.");

  // The Admin SDK reads the project id when it is imported.
  process.env.GOOGLE_CLOUD_PROJECT = projectId;
  // With a person's credentials, Firebase Auth also requires a project to bill.
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT ??= projectId;
  return COMMANDS[commandName](
    await import("./staff/accounts.js"),
    commandArguments,
  );
}

try {
  console.log(await runCommand());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
