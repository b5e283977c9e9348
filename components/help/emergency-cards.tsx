import Maximize from "lucide-react-native/icons/maximize";
import { useTranslation } from "react-i18next";
import { ShowPhraseCard } from "@/components/phrases/show-phrase-card";
import { Icon } from "@/components/ui/icon";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import help from "@/content/help/help.json";
import { useContentText } from "@/hooks/useContentText";
import { useLearningContent } from "@/hooks/useLearningContent";
import { useSheet } from "@/hooks/useSheet";
import type { SpokenItem } from "@/lib/learning/content";

interface EmergencyRowProps {
  phrase: SpokenItem;
}

function EmergencyRow({ phrase }: EmergencyRowProps) {
  const getText = useContentText("phrases");
  const card = useSheet();
  return (
    <>
      <ListRow
        title={getText(phrase.id, "translation")}
        subtitle={phrase.ko}
        subtitleLanguage="ko"
        trailing={<Icon icon={Maximize} color="primary" size={18} />}
        onPress={card.open}
      />
      <ShowPhraseCard phrase={phrase} {...card.props} />
    </>
  );
}

export function EmergencyCards() {
  const { t } = useTranslation();
  const { phrasesById } = useLearningContent();
  const phrases = help.emergencyPhraseIds.flatMap((phraseId) => phrasesById.get(phraseId) ?? []);
  return (
    <Section title={t("help.emergencyCards")}>
      <ListGroup>
        {phrases.map((phrase) => (
          <EmergencyRow key={phrase.id} phrase={phrase} />
        ))}
      </ListGroup>
    </Section>
  );
}
