// Events that only the native side of a library emits.
import { screen } from "@testing-library/react-native";
import { emitEvent, enterText, launchApp, t } from "./support/app.js";
import { article } from "./support/fixtures.js";

test("a layout event from a row that a search has removed is ignored", async () => {
  await launchApp("guide");
  const [row] = screen.UNSAFE_root.findAll(
    (view) =>
      view.type === "View" &&
      view.props.onLayout &&
      view.props.style?.position === "absolute" &&
      view.props.style.top === 0,
  );
  const { onLayout } = row.props;

  await enterText(t("guide.search"), "zzz");
  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } }),
  ).not.toThrow();
});

test("an article's picture keeps its proportions when Android reloads it at a rounded size", async () => {
  await launchApp(`news/${article.id}`);
  const frame = screen.getByLabelText(article.imageAlt);
  const { onLoad } = frame.findByType("ExpoImage").props;
  await emitEvent(() => onLoad({ source: { width: 1600, height: 1131 } }));

  await emitEvent(() =>
    frame
      .findByType("ExpoImage")
      .props.onLoad({ source: { width: 984, height: 695 } }),
  );
  expect(frame).toHaveStyle({ aspectRatio: 1600 / 1131 });
});
