import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";
import { Button } from "../../../../components/Button.js";
import { Card } from "../../../../components/Card.js";
import { Form } from "../../../../components/forms/Form.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice } from "../../../../components/Notice.js";
import { Page } from "../../../../components/Page.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { Typography } from "../../../../components/Typography.js";
import { signInSchema } from "../../../../domain/staff.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useSignInStaffMutation } from "../../../redux/staffApi.js";
import { selectStaffSession } from "../../../redux/staffSessionSlice.js";

export function SignInScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { status, endReason } = useSelector(selectStaffSession);
  const [signInStaff, { error }] = useSignInStaffMutation();

  return (
    <Page title={t("staff.title")}>
      <ScrollColumn>
        <Form
          schema={signInSchema}
          initialValues={{ email: "", password: "" }}
          onSubmit={(credentials) => signInStaff(credentials)}
        >
          <Card title={t("staff.signIn.title")}>
            <Typography>{t("staff.signIn.intro")}</Typography>
            <InputField
              name="email"
              label={t("fields.email")}
              keyboard="email"
              autoComplete="username"
            />
            <InputField
              name="password"
              label={t("staff.signIn.password")}
              keyboard="password"
              submitsOnEnter
            />
            <ErrorNotice
              error={error ?? (endReason && { reason: endReason })}
            />
            <SubmitButton
              label={t("staff.signIn.submit")}
              isLoading={status === "verifying"}
            />
            <Button
              variant="text"
              label={t("staff.passwordReset.title")}
              onPress={() => navigation.navigate("PasswordReset")}
            />
          </Card>
        </Form>
      </ScrollColumn>
    </Page>
  );
}
