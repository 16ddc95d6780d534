import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { getRecoveryAction } from "../../hooks/common/useAction";
import { useAnnouncement } from "../../hooks/common/useAnnouncement";
import { getErrorMessage } from "../../messages/getErrorMessage";
import type { Toast } from "../../state/feedback";
import { radius, spacing } from "../../theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stacks";
import { TONE_COLORS, useToneStyles, type Tone } from "./tones";

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-circle-outline",
  accent: "information-circle-outline",
  success: "checkmark-circle-outline",
  warning: "warning-outline",
  danger: "alert-circle-outline"
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Toast["action"];
}

export function Notice({ message, title, tone = "neutral", icon, action }: NoticeProps): ReactElement {
  return (
    <Row
      align="start"
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, useToneStyles()[tone]]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} color={TONE_COLORS[tone]} />
      <Column gap="xs" align="start" flex>
        {title ? (
          <AppText variant="cardTitle" style={styles.text}>
            {title}
          </AppText>
        ) : null}
        <AppText style={styles.text}>{message}</AppText>
        {action && <Button {...action} />}
      </Column>
    </Row>
  );
}

/** Words a thrown value, with its next step. Renders nothing while `error` is undefined. */
export function ErrorNotice({
  error,
  defaultMessage
}: {
  error: unknown;
  defaultMessage?: string;
}): ReactElement | null {
  const message = error === undefined ? undefined : getErrorMessage(error, defaultMessage);
  useAnnouncement(message);
  return message ? <Notice tone="danger" message={message} action={getRecoveryAction(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 1, borderRadius: radius.md },
  text: { alignSelf: "stretch" }
});
