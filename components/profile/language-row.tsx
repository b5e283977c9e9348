import Languages from "lucide-react-native/icons/languages";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { useLanguage } from "@/hooks/useLanguage";
import { useSheet } from "@/hooks/useSheet";
import { LANGUAGE_NAMES } from "@/lib/i18n/languages";
import { LanguagePicker } from "./language-picker";

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        icon={Languages}
        title={t("profile.language")}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={sheet.open}
      />
      <Sheet title={t("profile.language")} {...sheet.props}>
        <LanguagePicker onSelected={sheet.props.onClose} />
      </Sheet>
    </>
  );
}
