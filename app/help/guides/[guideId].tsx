import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { GuideActionBar } from "@/components/help/guide-action-bar";
import { PlaceImage } from "@/components/places/place-image";
import { NotFoundScreen } from "@/components/shell/not-found-screen";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import help from "@/content/help/help.json";
import { useContentText } from "@/hooks/useContentText";
import { getCollectionCover } from "@/lib/covers/cover-art";

export default function GuideScreen() {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();
  const getText = useContentText("help");
  const guide = help.guides.find(({ id }) => id === guideId);
  if (!guide) return <NotFoundScreen />;
  return (
    <Screen>
      <ScreenHeader title={getText(guide.id, "title")} />
      <ScreenScroll className="gap-3 pt-0">
        <PlaceImage art={getCollectionCover(guide)} className="h-[168px] rounded-hero" />
        {guide.stepIds.map((stepId, index) => (
          <Card key={stepId} accessible className="gap-2">
            <View className="flex-row items-center gap-3">
              <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-soft">
                <Text variant="label" maxFontSizeMultiplier={1.4} className="text-primary">
                  {index + 1}
                </Text>
              </View>
              <Text variant="header" className="flex-1">
                {getText(stepId, "title")}
              </Text>
            </View>
            <Text className="text-muted-foreground">{getText(stepId, "body")}</Text>
          </Card>
        ))}
      </ScreenScroll>
      <GuideActionBar guideId={guide.id} />
    </Screen>
  );
}
