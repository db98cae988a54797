import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { openSheet } from "@/lib/stores/sheetStore";

import { AddMemberSheet } from "./AddMemberSheet";

export function AddMemberButton(): ReactNode {
  const { t } = useTranslation();
  return <Button icon="add" label={t("team.add")} onPress={() => openSheet(<AddMemberSheet />)} />;
}
