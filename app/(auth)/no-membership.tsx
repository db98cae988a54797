import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SignUpLink } from "@/components/auth/SignUpLink";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { colors } from "@/constants/theme";
import { formatPhone } from "@/lib/format/text";
import { goBack } from "@/lib/navigation";

export default function NoMembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone = "" } = useLocalSearchParams<{ phone?: string }>();
  return (
    <Screen>
      <FormScrollView>
        <EmptyState
          icon="people-outline"
          color={colors.warning}
          title={t("auth.noMembershipTitle")}
          message={t("auth.noMembershipMessage", { phone: formatPhone(phone) })}
        >
          <Button label={t("auth.backToSignIn")} onPress={goBack} />
        </EmptyState>
        <SignUpLink />
      </FormScrollView>
    </Screen>
  );
}
