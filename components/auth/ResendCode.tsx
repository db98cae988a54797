import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ErrorNotice } from "@/components/ui/Notice";
import { CODE_RESEND_SECONDS } from "@/constants/limits";
import { colors } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useCountdown } from "@/hooks/useCountdown";
import { requestCode } from "@/lib/api/auth";
import { formatCountdown } from "@/lib/format/time";
import { showSuccessToast } from "@/lib/stores/toastStore";

export function ResendCode({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const { client } = useServices();
  const { remainingSeconds, restart } = useCountdown(CODE_RESEND_SECONDS);
  const resend = useAction(async () => {
    await requestCode(client, phone);
    restart();
    showSuccessToast(t("auth.codeResent"));
  });

  if (remainingSeconds > 0) {
    return (
      <Row>
        <Icon name="time-outline" size={18} color={colors.textSecondary} />
        <AppText color={colors.textSecondary}>
          {t("auth.resendIn", { time: formatCountdown(remainingSeconds) })}
        </AppText>
      </Row>
    );
  }
  return (
    <>
      <ErrorNotice error={resend.error} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t("auth.resend")}
        isPending={resend.isPending}
        onPress={resend.run}
      />
    </>
  );
}
