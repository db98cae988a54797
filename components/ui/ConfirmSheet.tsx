import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { colors } from "@/constants/theme";
import { useSheet } from "@/context/SheetContext";
import { useAction } from "@/hooks/useAction";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorNotice } from "./Notice";
import { Sheet } from "./Sheet";

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<void> | void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useSheet();
  const confirmation = useAction(async () => {
    await onConfirm();
    close();
  });

  const footer = (
    <>
      <ErrorNotice error={confirmation.error} />
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        isPending={confirmation.isPending}
        onPress={confirmation.run}
      />
      <Button variant="secondary" label={cancelLabel ?? t("common.cancel")} onPress={close} />
    </>
  );
  return (
    <Sheet title={title} footer={footer}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
    </Sheet>
  );
}

export function DiscardChangesSheet({ onDiscard }: { onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={onDiscard}
    />
  );
}
