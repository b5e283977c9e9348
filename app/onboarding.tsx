import { useTranslation } from "react-i18next";
import { WelcomeHeader } from "@/components/onboarding/welcome-header";
import { LanguagePicker } from "@/components/profile/language-picker";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Section } from "@/components/ui/section";
import { updatePreferences } from "@/stores/preferences";
import { openSignInPrompt } from "@/stores/sign-in-prompt";

function finishOnboarding(): void {
  updatePreferences({ hasOnboarded: true });
}

export default function OnboardingScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScroll>
        <WelcomeHeader />
        <Section title={t("onboarding.chooseLanguage")}>
          <LanguagePicker />
        </Section>
      </ScreenScroll>
      <BottomBar>
        <Button
          variant="soft"
          layoutClassName="flex-row"
          label={t("account.signIn.action")}
          onPress={() => openSignInPrompt(finishOnboarding)}
        />
        <Button
          label={t("onboarding.continueAsGuest")}
          layoutClassName="flex-1"
          onPress={finishOnboarding}
        />
      </BottomBar>
    </Screen>
  );
}
