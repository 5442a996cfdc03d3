import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useStore } from "react-redux";
import { Form } from "../../../../components/forms/Form.js";
import { reportTextSchema } from "../../../../domain/reports/schemas.js";
import { object } from "../../../../domain/validation.js";
import { useServices } from "../../../hooks/useServices.js";
import { useSubmitReportMutation } from "../../../redux/ownReportsApi.js";
import {
  reportDraftCleared,
  selectReportDraft,
} from "../../../redux/reportDraftSlice.js";
import { ReportFields } from "./ReportFields.js";

const formSchema = reportTextSchema.shape({
  location: object().required("locationRequired"),
});

// The draft carries the report's id, so a draft that reached the outbox just
// before the app was killed is recognised, and not offered for sending again.
function restoreValues(draftValues, outbox) {
  const emptyValues = {
    id: randomUUID(),
    category: null,
    description: "",
    photoIds: [],
    location: null,
    contactEmail: "",
  };
  return draftValues?.id && !outbox.find(draftValues.id)
    ? { ...emptyValues, ...draftValues }
    : emptyValues;
}

/** `isFirstForm` is false for the empty form that follows a submit. */
export function NewReportForm({ isFirstForm }) {
  const store = useStore();
  const navigation = useNavigation();
  const { outbox } = useServices();
  const [submitReport, { error }] = useSubmitReportMutation();
  const [initialValues] = useState(() =>
    restoreValues(selectReportDraft(store.getState()).values, outbox),
  );

  async function handleSubmit({ id, photoIds, location, ...fields }) {
    const result = await submitReport({
      id,
      photoIds,
      report: { ...fields, ...location },
    });
    if (result.error) return;
    navigation.navigate("Confirmation", { id });
    store.dispatch(reportDraftCleared());
  }

  return (
    <Form
      schema={formSchema}
      initialValues={initialValues}
      onSubmit={handleSubmit}
    >
      <ReportFields submitError={error} isFirstForm={isFirstForm} />
    </Form>
  );
}
