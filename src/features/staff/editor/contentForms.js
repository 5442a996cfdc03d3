// What the one list and the one editor need to know of each content type.
// A section lists `[FieldComponent, name, props]`; a field's label is `fields.<name>`.
import { ChoiceField } from "../../../../components/forms/ChoiceField.js";
import { DateTimeField } from "../../../../components/forms/DateTimeField.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { ToggleField } from "../../../../components/forms/ToggleField.js";
import {
  GUIDE_CATEGORIES,
  TEAM_ROLES,
} from "../../../../domain/content/schemas.js";
import { town } from "../../../../domain/town.js";
import { EventDetails } from "../../events/EventDetails.js";
import { describeEventTime } from "../../events/eventText.js";
import { GuideEntryDetails } from "../../guide/GuideEntryDetails.js";
import { InfoPageDetails } from "../../info/InfoPageDetails.js";
import { describeIssue, IssueCard } from "../../magazine/IssueCard.js";
import { NewsDetails } from "../../news/NewsDetails.js";
import { TeamMemberCard } from "../../team/TeamMemberCard.js";
import { CoordinatesField } from "./fields/CoordinatesField.js";
import { MarkdownField } from "./fields/MarkdownField.js";
import { PictureField } from "./fields/PictureField.js";
import { ScheduleFields } from "./fields/ScheduleFields.js";
import { canRepeatEvent } from "./formValues.js";

const OPTIONAL = { isOptional: true };

export const CONTENT_FORMS = {
  news: {
    Preview: NewsDetails,
    imageField: "imageUrl",
    describeItem: ({ publishedAt }, { formatInstant }) =>
      publishedAt && formatInstant(publishedAt, "date"),
    buildSections: ({ t, listTownOptions }) => ({
      text: [
        [InputField, "title"],
        [
          ChoiceField,
          "category",
          { options: listTownOptions(town.newsCategories) },
        ],
        [MarkdownField, "body"],
      ],
      presentation: [
        [PictureField, "imageUrl", { ...OPTIONAL, isAltRequired: true }],
        [
          DateTimeField,
          "publishedDay",
          { ...OPTIONAL, hint: t("editor.hints.publishedDay") },
        ],
      ],
    }),
  },
  events: {
    Preview: EventDetails,
    imageField: "imageUrl",
    isImportable: true,
    describeItem: (event, locale) =>
      describeEventTime(event, locale, "fullDate"),
    buildSections: ({ listTownOptions }, item) => ({
      text: [
        [InputField, "title"],
        [
          ChoiceField,
          "category",
          { options: listTownOptions(town.eventCategories) },
        ],
        [MarkdownField, "description", OPTIONAL],
      ],
      schedule: [
        [ScheduleFields, "startDay", { canRepeat: canRepeatEvent(item) }],
      ],
      details: [
        [InputField, "place", OPTIONAL],
        [CoordinatesField, "coordinates"],
        [InputField, "organiser", OPTIONAL],
        [ToggleField, "isAssociation"],
        [InputField, "priceText", OPTIONAL],
      ],
      presentation: [
        [PictureField, "imageUrl", { ...OPTIONAL, isAltRequired: true }],
      ],
    }),
  },
  guide: {
    Preview: GuideEntryDetails,
    isImportable: true,
    describeItem: ({ category }, { t }) => t(`guide.categories.${category}`),
    buildSections: ({ listOptions }) => ({
      text: [
        [InputField, "name"],
        [
          ChoiceField,
          "category",
          { options: listOptions(GUIDE_CATEGORIES, "guide.categories") },
        ],
        [MarkdownField, "description", OPTIONAL],
      ],
      details: [
        [InputField, "hours", { ...OPTIONAL, lineCount: 3 }],
        [InputField, "phone", { ...OPTIONAL, keyboard: "phone" }],
        [InputField, "email", { ...OPTIONAL, keyboard: "email" }],
        [InputField, "website", { ...OPTIONAL, keyboard: "url" }],
        [InputField, "address", OPTIONAL],
        [CoordinatesField, "coordinates"],
      ],
    }),
  },
  infoPages: {
    Preview: InfoPageDetails,
    buildSections: () => ({
      text: [
        [InputField, "title"],
        [MarkdownField, "body"],
      ],
    }),
  },
  team: {
    Preview: TeamMemberCard,
    imageField: "photoUrl",
    describeItem: ({ role }, { t }) => t(`team.roles.${role}`),
    buildSections: ({ listOptions }) => ({
      text: [
        [InputField, "displayName", { autoCapitalize: "words" }],
        [
          ChoiceField,
          "role",
          { options: listOptions(TEAM_ROLES, "team.roles") },
        ],
        [InputField, "delegation", OPTIONAL],
      ],
      presentation: [[PictureField, "photoUrl", OPTIONAL]],
    }),
  },
  magazine: {
    Preview: IssueCard,
    imageField: "coverUrl",
    describeItem: describeIssue,
    buildSections: ({ t }) => ({
      text: [
        [InputField, "title"],
        [InputField, "number", { keyboard: "integer" }],
        [DateTimeField, "publishedDay"],
        [
          InputField,
          "viewerUrl",
          { keyboard: "url", hint: t("editor.hints.viewerUrl") },
        ],
      ],
      presentation: [[PictureField, "coverUrl"]],
    }),
  },
};
