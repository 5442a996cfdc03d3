import { Lexer } from "marked";
import { useMemo } from "react";
import { View } from "react-native";
import { isTownImageUrl } from "../domain/images.js";
import { createThemedStyles, spacing } from "../src/theme/index.js";
import { Stack } from "./Layout.js";
import { MarkdownInline } from "./MarkdownInline.js";
import { ArticleImage } from "./media/ArticleImage.js";
import { Typography } from "./Typography.js";

// Any other image is shown as its alternative text, so that readers contact no third party.
function isTownImage(token) {
  return token.type === "image" && isTownImageUrl(token.href);
}

// An image cannot be laid out inside a Text, so it splits its paragraph.
function Paragraph({ tokens }) {
  const imageIndex = tokens.findIndex(isTownImage);
  if (imageIndex >= 0) {
    return (
      <>
        <Paragraph tokens={tokens.slice(0, imageIndex)} />
        <ArticleImage
          imageUrl={tokens[imageIndex].href}
          alt={tokens[imageIndex].tokens.map(({ text }) => text).join("")}
        />
        <Paragraph tokens={tokens.slice(imageIndex + 1)} />
      </>
    );
  }
  if (tokens.every((token) => token.raw.trim() === "")) return null;
  return (
    <Typography>
      <MarkdownInline tokens={tokens} />
    </Typography>
  );
}

function Block({ token }) {
  const styles = useStyles();
  switch (token.type) {
    case "space":
    case "def":
      return null;
    case "hr":
      return <View style={styles.rule} />;
    case "heading":
      return (
        <Typography
          variant={token.depth <= 2 ? "title" : "heading"}
          level={3}
          style={styles.heading}
        >
          <MarkdownInline tokens={token.tokens} />
        </Typography>
      );
    case "blockquote":
      return <Blocks tokens={token.tokens} style={styles.quote} />;
    case "list":
      return (
        <Stack role="list" gap="xs">
          {token.items.map((item, index) => (
            <View key={index} role="listitem" style={styles.listItem}>
              <Typography color="accent" style={styles.marker}>
                {token.ordered ? `${token.start + index}.` : "•"}
              </Typography>
              <Blocks fill gap="xs" tokens={item.tokens} />
            </View>
          ))}
        </Stack>
      );
    default:
      return token.tokens ? (
        <Paragraph tokens={token.tokens} />
      ) : (
        <Typography>{token.raw.trim()}</Typography>
      );
  }
}

function Blocks({ tokens, ...stackProps }) {
  return (
    <Stack {...stackProps}>
      {tokens.map((token, index) => (
        <Block key={index} token={token} />
      ))}
    </Stack>
  );
}

/** Draws Markdown as native views. A single line break is kept. */
export function MarkdownText({ source }) {
  const tokens = useMemo(
    () => Lexer.lex(source ?? "", { gfm: true, breaks: true }),
    [source],
  );
  return tokens.length > 0 && <Blocks tokens={tokens} />;
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingTop: spacing.sm },
  rule: { height: 1, backgroundColor: colors.border },
  quote: {
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
  listItem: { flexDirection: "row", gap: spacing.sm },
  marker: { flexShrink: 0, minWidth: spacing.md },
}));
