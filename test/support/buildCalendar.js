/** Each event is a list of content lines. `headerLines` go above the first event. */
export function buildCalendar(events, headerLines = []) {
  const eventLines = events.flatMap((lines) => [
    "BEGIN:VEVENT",
    ...lines,
    "END:VEVENT",
  ]);
  return [
    "BEGIN:VCALENDAR",
    ...headerLines,
    ...eventLines,
    "END:VCALENDAR",
    "",
  ].join("\r\n");
}
