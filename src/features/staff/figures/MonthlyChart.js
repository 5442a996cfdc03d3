import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useLocale } from "../../../i18n/useLocale.js";
import { textStyles, useColors } from "../../../theme/index.js";

const AXIS_WIDTH = 36;
const SECTION_COUNT = 4;
const BAR_SHARE = 0.66;

/** `counts` lists `{key, count}`, where `key` is the first day of a month. */
export function MonthlyChart({ counts }) {
  const { formatDay } = useLocale();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slotWidth = (width - AXIS_WIDTH) / counts.length;
  const stepValue = Math.ceil(
    Math.max(1, ...counts.map(({ count }) => count)) / SECTION_COUNT,
  );
  const labelStyle = { ...textStyles.small, color: colors.muted };
  const description = counts
    .map(({ key, count }) => `${formatDay(key, "monthYear")}, ${count}`)
    .join(". ");

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={counts.map(({ key, count }) => ({
            value: count,
            label: formatDay(key, "monthInitial"),
          }))}
          width={width - AXIS_WIDTH}
          height={160}
          barWidth={slotWidth * BAR_SHARE}
          spacing={slotWidth * (1 - BAR_SHARE)}
          initialSpacing={0}
          endSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          frontColor={colors.primary}
          noOfSections={SECTION_COUNT}
          stepValue={stepValue}
          maxValue={stepValue * SECTION_COUNT}
          yAxisLabelWidth={AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={labelStyle}
          xAxisColor={colors.inputBorder}
          xAxisLabelTextStyle={labelStyle}
          rulesType="solid"
          rulesColor={colors.border}
          disablePress
          disableScroll
        />
      )}
    </View>
  );
}
