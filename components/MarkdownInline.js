import { Fragment } from "react";
import { Text } from "react-native";
import { isAllowedLink } from "../domain/contact.js";
import { useOpenLink } from "../src/hooks/useOpenLink.js";
import { createThemedStyles, fontFamilies } from "../src/theme/index.js";

/** Renders marked's inline `tokens` inside a Text. HTML and unknown syntax stay literal text. */
export function MarkdownInline({ tokens }) {
  const styles = useStyles();
  const openLink = useOpenLink();

  function renderToken(token) {
    const content = token.tokens ? (
      <MarkdownInline tokens={token.tokens} />
    ) : (
      (token.text ?? token.raw)
    );
    switch (token.type) {
      case "br":
        return "\n";
      case "strong":
      case "em":
      case "del":
        return <Text style={styles[token.type]}>{content}</Text>;
      case "link":
        if (!isAllowedLink(token.href)) return content;
        return (
          <Text
            role="link"
            style={styles.link}
            onPress={() => openLink(token.href)}
            onKeyDown={(event) => event.key === "Enter" && openLink(token.href)}
          >
            {content}
          </Text>
        );
      default:
        return content;
    }
  }

  return tokens.map((token, index) => (
    <Fragment key={index}>{renderToken(token)}</Fragment>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  strong: { fontFamily: fontFamilies.semibold, color: colors.title },
  em: { fontFamily: fontFamilies.italic },
  del: { textDecorationLine: "line-through" },
  link: {
    fontFamily: fontFamilies.semibold,
    color: colors.accent,
    textDecorationLine: "underline",
  },
}));
