import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ApplicationForm } from "@/components/application/ApplicationForm";
import { StackHeader } from "@/components/layout/Header";
import { FormScreen } from "@/components/layout/Screen";

export default function NewApplicationScreen(): ReactNode {
  const { t } = useTranslation();
  // One id for every attempt, so that a retry after a lost response creates nothing twice.
  const [id] = useState(randomUUID);
  return (
    <FormScreen>
      <StackHeader title={t("application.new")} />
      <ApplicationForm id={id} onSaved={() => router.replace(`/applications/${id}`)} />
    </FormScreen>
  );
}
