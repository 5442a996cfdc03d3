import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import axios from "axios";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { openBrowserAsync } from "expo-web-browser";
import { Linking, Platform, Share } from "react-native";
import { town } from "../../domain/town.js";
import { saveContentItem } from "../../src/firebase/editorWrites.js";
import { callAsStaff } from "../../src/firebase/functions.js";
import {
  emitEvent,
  launchApp,
  launchAsStaff,
  pressControl,
  t,
} from "./support/app.js";
import {
  article,
  concert,
  festival,
  guideEntry,
  pdfIssue,
  webIssue,
} from "./support/fixtures.js";

const ENCODED_CENTRE = `${town.centre.lat}%2C${town.centre.lon}`;

describe("calendar", () => {
  test("a timed event keeps its instants and the town's zone", async () => {
    await launchApp(`events/${concert.id}`);
    await pressControl(t("events.addToCalendar"));

    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
      title: concert.title,
      location: concert.place,
      notes: concert.description,
      allDay: false,
      startDate: new Date(concert.startAt),
      endDate: new Date(concert.endAt),
      timeZone: town.timeZone,
    });
  });

  test("an all-day event covers 17 to 20 September on a phone in New York", async () => {
    await launchApp(`events/${festival.id}`);
    await pressControl(t("events.addToCalendar"));

    const [start, end] = Platform.select({
      android: ["2027-09-17T00:00:00Z", "2027-09-21T00:00:00Z"],
      ios: ["2027-09-17T00:00:00-04:00", "2027-09-20T23:59:59-04:00"],
    });
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        allDay: true,
        startDate: new Date(start),
        endDate: new Date(end),
      }),
    );
  });
});

describe("maps app", () => {
  test("an event opens at its coordinates", async () => {
    await launchApp(`events/${concert.id}`);
    await pressControl(t("map.openInMaps"));

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        android: `geo:0,0?q=${ENCODED_CENTRE}`,
        ios: `maps://?ll=${ENCODED_CENTRE}&q=Salle%20des%20f%C3%AAtes`,
      }),
    );
  });

  test("a guide entry opens as a destination", async () => {
    await launchApp(`guide/${guideEntry.id}`);
    await pressControl(t("contact.directions"));

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        android: `geo:0,0?q=${ENCODED_CENTRE}`,
        ios: `maps://?daddr=${ENCODED_CENTRE}`,
      }),
    );
  });
});

describe("magazine", () => {
  test("a PDF goes to the browser on Android, and is embedded on iOS", async () => {
    openBrowserAsync.mockResolvedValue({ type: "opened" });
    await launchApp("magazine");
    await pressControl(pdfIssue.title);

    expect({
      browserUrl: openBrowserAsync.mock.lastCall?.[0],
      embeddedUrl: screen.UNSAFE_queryByType("WebView")?.props.source.uri,
    }).toEqual(
      Platform.select({
        android: { browserUrl: pdfIssue.viewerUrl },
        ios: { embeddedUrl: pdfIssue.viewerUrl },
      }),
    );
  });

  test("a PDF whose address has no extension is embedded only on iOS", async () => {
    axios.head.mockResolvedValue({
      headers: { "content-type": "application/pdf" },
    });
    await launchApp(`magazine/${webIssue.id}`);
    expect(Boolean(screen.UNSAFE_queryByType("WebView"))).toBe(
      Platform.OS === "ios",
    );
    expect(Boolean(screen.queryByText(t("magazine.cannotEmbed")))).toBe(
      Platform.OS === "android",
    );
  });

  test("a phone without a browser says that it cannot open the issue", async () => {
    openBrowserAsync.mockRejectedValue(
      new Error("No matching browser activity found"),
    );
    await launchApp(`magazine/${webIssue.id}`);
    await pressControl(t("magazine.openInBrowser"));
    expect(screen.getByText(t("errors.cannotOpen"))).toBeOnTheScreen();
  });

  test("an HTTP error in the viewer offers the browser", async () => {
    await launchApp(`magazine/${webIssue.id}`);
    fireEvent(screen.getByLabelText(webIssue.title), "httpError");

    expect(screen.getByText(t("magazine.cannotEmbed"))).toBeOnTheScreen();
  });
});

describe("share sheet", () => {
  test("an article is shared as plain text", async () => {
    jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: Share.sharedAction });
    await launchApp(`news/${article.id}`);
    await pressControl(t("share.action"));

    expect(Share.share).toHaveBeenCalledWith(
      {
        title: article.title,
        message: expect.stringContaining("Le marché revient sous la halle."),
      },
      { subject: article.title },
    );
  });

  test("an export is shared as a file", async () => {
    callAsStaff.mockResolvedValueOnce({ csv: "Référence\r\n", reportCount: 0 });
    await launchAsStaff("staff/reports");
    await pressControl(t("handling.export"));

    const [uri] = shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toContain("Référence\r\n");
  });
});

describe("date picker", () => {
  async function openPicker(label) {
    await launchAsStaff(`staff/content/events/${concert.id}`);
    await pressControl(label);
    return Platform.OS === "ios"
      ? screen.UNSAFE_getByType("DateTimePicker").props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test("opens on the town's clock", async () => {
    expect(await openPicker(t("fields.startClock"))).toMatchObject({
      timeZoneName: town.timeZone,
      value: new Date(concert.startAt),
    });
  });

  test("saves the town's day while the phone is on the day before", async () => {
    const { onValueChange } = await openPicker(t("fields.startDay"));
    await emitEvent(() =>
      onValueChange({}, new Date("2027-11-02T00:30:00+01:00")),
    );
    if (Platform.OS === "ios") await pressControl(t("common.confirm"));
    await pressControl(t("common.save"));

    const [, { fields }] = saveContentItem.mock.lastCall;
    expect(fields.startAt).toBe(Date.parse("2027-11-02T20:30:00+01:00"));
  });
});
