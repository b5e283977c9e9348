import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useAdapters } from "@/hooks/useAdapters";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ScoredRecorder } from "@/hooks/useScoredRecorder";
import { LevelMeter } from "./level-meter";

interface RecorderProps {
  recorder: ScoredRecorder;
  /** Asks for another recording, for a reason other than `recorder.rejection`. */
  retryMessage?: string;
}

interface MessageProps {
  message: string;
}

function RetryNotice({ message }: MessageProps) {
  useAnnouncement(message);
  return <Notice tone="warning" icon={CircleAlert} message={message} />;
}

function StatusCaption({ message }: MessageProps) {
  return (
    <Text size={12} maxFontSizeMultiplier={1.4} className="text-center text-muted-foreground">
      {message}
    </Text>
  );
}

function RecorderStatus({ recorder, retryMessage }: RecorderProps) {
  const { t } = useTranslation();
  if (recorder.phase === "recording") return <LevelMeter />;
  if (recorder.isDenied) return <StatusCaption message={t("phrases.recording.denied")} />;
  const message = recorder.rejection ? t(`phrases.rejections.${recorder.rejection}`) : retryMessage;
  if (message) return <RetryNotice message={message} />;
  if (recorder.isScoring) return <StatusCaption message={t("phrases.recording.scoring")} />;
  return recorder.recording ? null : <StatusCaption message={t("phrases.recording.privacy")} />;
}

function RecordButton({ recorder, retryMessage }: RecorderProps) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  if (recorder.isDenied) {
    return (
      <Button
        label={t("common.openSettings")}
        layoutClassName="flex-1"
        onPress={links.openSettings}
      />
    );
  }
  if (recorder.phase === "recording") {
    return (
      <Button
        variant="danger"
        icon={CircleStop}
        label={t("audio.stop")}
        aria-label={t("phrases.recording.stop")}
        layoutClassName="flex-1"
        onPress={recorder.stopRecording}
      />
    );
  }
  const hasAttempt = recorder.recording !== undefined || recorder.rejection !== undefined;
  return (
    <Button
      variant={recorder.scores && !retryMessage ? "soft" : "primary"}
      haptic="impact"
      icon={Mic}
      label={hasAttempt ? t("learn.result.retry") : t("phrases.recording.start")}
      disabled={recorder.isScoring}
      isLoading={recorder.phase === "starting"}
      layoutClassName="flex-1"
      onPress={recorder.startRecording}
    />
  );
}

interface RecordingBarProps extends RecorderProps {
  /** Buttons beside Record. */
  children?: ReactNode;
}

export function RecordingBar({ children, ...props }: RecordingBarProps) {
  return (
    <BottomBar className="flex-col">
      <RecorderStatus {...props} />
      <View className="flex-row gap-2">
        <RecordButton {...props} />
        {children}
      </View>
    </BottomBar>
  );
}
