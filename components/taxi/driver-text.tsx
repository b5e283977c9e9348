import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { FittedKoreanText } from "@/components/ui/fitted-korean-text";
import { FULL_SCREEN_INSET } from "@/components/ui/full-screen-card";
import { Text, type TextProps } from "@/components/ui/text";
import { useLanguage } from "@/hooks/useLanguage";
import { useThemeColors } from "@/hooks/useThemeColors";
import { DRIVER_TEXT, getDestinationName, type TaxiDestination } from "@/lib/taxi/taxi-card";

// Sizes shrink in a shorter window, so that the driver sees the address without scrolling.
const FULL_SIZE_HEIGHT_POINTS = 780;

const LAYOUTS = {
  card: { horizontalInset: 76, requestSize: 26, nameSize: 72, detailSize: 34, lineCount: 2 },
  fullScreen: {
    horizontalInset: FULL_SCREEN_INSET,
    requestSize: 30,
    nameSize: 104,
    detailSize: 44,
    lineCount: 3,
  },
};

// iOS draws a dashed border only when all four sides have one.
function DashedRule() {
  const colors = useThemeColors();
  return (
    <Svg height={2} width="100%">
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.taxiForeground}
        strokeOpacity={0.3}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

// Larger captions would push the address off the screen.
function CaptionText(props: TextProps) {
  return <Text maxFontSizeMultiplier={1.4} className="text-taxi-foreground" {...props} />;
}

interface DriverTextProps {
  destination: TaxiDestination;
  layout: keyof typeof LAYOUTS;
}

export function DriverText({ destination, layout }: DriverTextProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { horizontalInset, requestSize, nameSize, detailSize, lineCount } = LAYOUTS[layout];
  const scale = Math.min(1, useWindowDimensions().height / FULL_SIZE_HEIGHT_POINTS);
  const textProps = { horizontalInset, lineCount, className: "text-taxi-foreground" };
  const isTranslated = language !== "ko";
  const passengerName = getDestinationName(destination, language);
  const details = [
    { labelKo: DRIVER_TEXT.dropOffLabel, label: t("taxi.dropOff"), text: destination.dropOff },
    { labelKo: DRIVER_TEXT.addressLabel, label: t("taxi.address"), text: destination.addressKo },
  ].filter(({ text }) => text !== "");

  return (
    <View className={scale < 1 ? "gap-3" : "gap-5"}>
      <View>
        <FittedKoreanText
          text={DRIVER_TEXT.request}
          maxSize={requestSize}
          {...textProps}
          lineCount={1}
        />
        {isTranslated && <CaptionText variant="caption">{t("taxi.request")}</CaptionText>}
      </View>
      {destination.nameKo !== "" && (
        <View>
          <FittedKoreanText text={destination.nameKo} maxSize={nameSize * scale} {...textProps} />
          {passengerName !== destination.nameKo && <CaptionText>{passengerName}</CaptionText>}
        </View>
      )}
      {details.length > 0 && <DashedRule />}
      {details.map(({ labelKo, label, text }) => (
        <View key={labelKo}>
          <CaptionText variant="caption">
            <CaptionText variant="caption" language="ko">
              {labelKo}
            </CaptionText>
            {isTranslated && ` · ${label}`}
          </CaptionText>
          <FittedKoreanText
            text={text}
            maxSize={detailSize * scale}
            {...textProps}
            lineCount={lineCount + 1}
          />
        </View>
      ))}
    </View>
  );
}
