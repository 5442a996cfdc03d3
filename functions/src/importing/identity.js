// An identity is what a person would recognise an item by. A signature adds the
// location, which tells apart two items of one file that share an identity.
import { foldText } from "../../../domain/search.js";

export function getEventIdentity({ title, startAt }) {
  return `${foldText(title)}|${startAt}`;
}

export function getEventSignature(event) {
  return `${getEventIdentity(event)}|${foldText(event.place ?? "")}`;
}

/** Folds and pads `address`, so that `includes` matches whole words. No address gives "". */
export function foldAddress(address) {
  return address ? ` ${foldText(address)} ` : "";
}

export function getEntryIdentity({ name, address }) {
  return `${foldText(name)}|${foldAddress(address)}`;
}

export function getEntrySignature(entry) {
  // A spreadsheet drops trailing decimals; five of them are about one metre.
  const position = [entry.lat?.toFixed(5), entry.lon?.toFixed(5)].join();
  return `${getEntryIdentity(entry)}|${position}`;
}
