// Normal forms of e-mail addresses, phone numbers and web addresses.
// firestore.rules repeats the three patterns.

export const EMAIL_PATTERN = /^[a-z0-9._%+'-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
export const PHONE_PATTERN =
  /^(0[1-9]( [0-9]{2}){4}|\+[1-9][0-9]{6,14}|[13][0-9]{1,5})$/;
export const WEB_URL_PATTERN =
  /^https?:\/\/[^\s/?#@:\\]+\.[^\s/?#@:\\]+(:[0-9]+)?([/?#]\S*)?$/;

export function normalizeEmailAddress(text) {
  return text
    .toLowerCase()
    .replace(/^mailto:/, "")
    .replace(/’/g, "'");
}

/** Writes a French number as "02 61 91 00 00". Short and foreign numbers lose their separators. */
export function normalizePhoneNumber(text) {
  const digits = text
    .replace(/\(0\)/, "")
    .replace(/[\s./()\u2010-\u2015\u202a-\u202e-]/g, "")
    .replace(/^00/, "+")
    .replace(/^\+330?/, "0");
  return /^0\d{9}$/.test(digits) ? digits.match(/\d\d/g).join(" ") : digits;
}

/** Adds "https://" to an address without a scheme. Any other scheme stays, and fails validation. */
export function normalizeWebUrl(text) {
  const hasScheme = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i.test(text);
  const url = hasScheme
    ? text.replace(/^https?/i, (scheme) => scheme.toLowerCase())
    : `https://${text}`;
  // A pasted file address often has spaces in its path.
  return url.replace(
    /^(https?:\/\/[^/]+)(\/.*)$/,
    (_, origin, path) => origin + path.replace(/ /g, "%20"),
  );
}

/** Tests whether the app may hand `url` to the operating system. */
export function isAllowedLink(url) {
  return /^(https?:\/\/|mailto:|tel:)\S+$/i.test(url);
}

export function buildPhoneUrl(phoneNumber) {
  return `tel:${phoneNumber.replace(/[^\d+]/g, "")}`;
}

/** `headers` holds mailto fields such as `subject` and `body`. */
export function buildMailUrl(emailAddress, headers = {}) {
  const recipient = encodeURIComponent(emailAddress).replace("%40", "@");
  const query = Object.entries(headers)
    .map(
      ([name, value]) =>
        `${name}=${encodeURIComponent(value.replace(/\r?\n/g, "\r\n"))}`,
    )
    .join("&");
  return query ? `mailto:${recipient}?${query}` : `mailto:${recipient}`;
}
