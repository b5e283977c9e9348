import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CoverTile } from "@/components/places/cover-tile";
import { Carousel } from "@/components/ui/carousel";
import { Section } from "@/components/ui/section";
import help from "@/content/help/help.json";
import { useContentText } from "@/hooks/useContentText";
import { getCollectionCover } from "@/lib/covers/cover-art";

export function GuideTiles() {
  const { t } = useTranslation();
  const router = useRouter();
  const getText = useContentText("help");
  return (
    <Section title={t("help.guides")}>
      <Carousel>
        {help.guides.map((guide) => (
          <CoverTile
            key={guide.id}
            art={getCollectionCover(guide)}
            title={getText(guide.id, "title")}
            caption={getText(guide.id, "summary")}
            onPress={() => router.push(`/help/guides/${guide.id}`)}
          />
        ))}
      </Carousel>
    </Section>
  );
}
