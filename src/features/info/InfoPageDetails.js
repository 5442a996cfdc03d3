import { MarkdownText } from "../../../components/MarkdownText.js";
import { Typography } from "../../../components/Typography.js";

export function InfoPageDetails({ item }) {
  return (
    <>
      <Typography variant="display" level={2}>
        {item.title}
      </Typography>
      <MarkdownText source={item.body} />
    </>
  );
}
