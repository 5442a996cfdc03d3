import { Card } from "../../../../components/Card.js";
import { Form } from "../../../../components/forms/Form.js";
import { InputField } from "../../../../components/forms/InputField.js";
import { SubmitButton } from "../../../../components/forms/SubmitButton.js";
import { ErrorNotice, Notice } from "../../../../components/Notice.js";
import { Page } from "../../../../components/Page.js";
import { ScrollColumn } from "../../../../components/ScrollColumn.js";
import { Typography } from "../../../../components/Typography.js";
import { passwordResetSchema } from "../../../../domain/staff.js";
import { useLocale } from "../../../i18n/useLocale.js";
import { useRequestPasswordResetMutation } from "../../../redux/staffApi.js";

export function PasswordResetScreen() {
  const { t, language } = useLocale();
  const [requestPasswordReset, { error, isSuccess }] =
    useRequestPasswordResetMutation();

  return (
    <Page title={t("staff.passwordReset.title")}>
      <ScrollColumn>
        <Form
          schema={passwordResetSchema}
          initialValues={{ email: "" }}
          onSubmit={({ email }) => requestPasswordReset({ email, language })}
        >
          <Card>
            <Typography>{t("staff.passwordReset.intro")}</Typography>
            <InputField
              name="email"
              label={t("fields.email")}
              keyboard="email"
              autoComplete="username"
              submitsOnEnter
            />
            <ErrorNotice error={error} />
            {isSuccess && (
              <Notice
                isLive
                tone="success"
                message={t("staff.passwordReset.sent")}
              />
            )}
            <SubmitButton label={t("staff.passwordReset.submit")} />
          </Card>
        </Form>
      </ScrollColumn>
    </Page>
  );
}
