// The network boundary: the modules of src/firebase/, answering from fixtures.js.
import * as mockFixtures from "./fixtures.js";

/** Mocks a `subscribeTo…` function, whose last argument is the observer. */
function mockSubscription(readData) {
  return jest.fn((_connection, ...parameters) => {
    const { onData } = parameters.at(-1);
    const timer = setTimeout(() => onData(readData(parameters[0])));
    return () => clearTimeout(timer);
  });
}

jest.mock("../../../src/firebase/publicContent.js", () => {
  const { content } = mockFixtures;
  return {
    fetchNewsPage: jest.fn(async () => content.news),
    fetchVisibleItem: jest.fn(
      async (_, { contentType, id }) =>
        content[contentType].find((item) => item.id === id) ?? null,
    ),
    fetchOverlappingEvents: async (_, { from, to }) =>
      content.events.filter(
        ({ startAt, endAt }) => endAt >= from && startAt < to,
      ),
    fetchEventsStartingFrom: async (_, { from }) =>
      content.events.filter(({ startAt }) => startAt >= from),
    fetchChangedItems: jest.fn(async (_, contentType) => ({
      items: content[contentType],
      changeCursor: null,
    })),
    findRemovedIds: async () => [],
  };
});

jest.mock("../../../src/firebase/deviceData.js", () => ({
  subscribeToOwnReports: mockSubscription(() => [mockFixtures.report]),
  subscribeToInbox: mockSubscription(() => [mockFixtures.worksAlert]),
  subscribeToEmergency: mockSubscription(() => null),
  saveRegistration: jest.fn(),
  sendReport: jest.fn(async () => ({
    reference: mockFixtures.NEW_REFERENCE,
  })),
}));

jest.mock("../../../src/firebase/deviceIdentity.js", () => ({
  ensureDeviceUser: async () => ({ uid: "device" }),
}));

jest.mock("../../../src/firebase/functions.js", () => ({
  requestFunction: async () => mockFixtures.forecast,
  callAsStaff: jest.fn(),
}));

jest.mock("../../../src/firebase/reads.js", () => ({
  reconnectFirestore: jest.fn(),
}));

jest.mock("../../../src/firebase/staffSession.js", () => {
  const { id, email } = mockFixtures.staffMember;
  return {
    watchStaffSession: jest.fn(),
    fetchStaffEmails: async () => ({ [id]: email }),
  };
});

jest.mock("../../../src/firebase/handlerReports.js", () => ({
  subscribeToReports: mockSubscription(() => [mockFixtures.report]),
  subscribeToOpenReports: mockSubscription(() => [mockFixtures.report]),
  subscribeToReport: mockSubscription(() => mockFixtures.report),
  subscribeToReportEvents: mockSubscription(() => [mockFixtures.reportEvent]),
  fetchNearbyReports: async () => [],
  countReports: async () => 7,
  fetchAverageResolutionMs: jest.fn(async () => 2.5 * 24 * 3_600_000),
}));

jest.mock("../../../src/firebase/editorReads.js", () => {
  const { content, worksAlert } = mockFixtures;
  return {
    subscribeToEditorList: mockSubscription(
      ({ contentType }) => content[contentType],
    ),
    subscribeToEditorItem: mockSubscription(
      ({ contentType, id }) =>
        content[contentType].find((item) => item.id === id) ?? null,
    ),
    subscribeToSentAlerts: mockSubscription(() => [
      { ...worksAlert, isComplete: true, recipientCount: 120 },
    ]),
  };
});

jest.mock("../../../src/firebase/editorWrites.js", () => ({
  saveContentItem: jest.fn(),
}));
