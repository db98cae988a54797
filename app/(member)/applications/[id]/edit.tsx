import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationFallback } from "@/components/application/ApplicationFallback";
import { ApplicationForm } from "@/components/application/ApplicationForm";
import { StackHeader } from "@/components/layout/Header";
import { FormScreen } from "@/components/layout/Screen";
import { useApplication } from "@/hooks/useApplication";
import { goBack } from "@/lib/navigation";

export default function EditApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, isGone } = useApplication(id);
  return (
    <FormScreen>
      <StackHeader title={t("application.edit")} />
      {query.data && !isGone ? (
        <ApplicationForm id={id} application={query.data} onSaved={goBack} />
      ) : (
        <ApplicationFallback query={query} isGone={isGone} />
      )}
    </FormScreen>
  );
}
