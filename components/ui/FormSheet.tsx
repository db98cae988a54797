import type { ReactNode } from "react";

import { useSheet } from "@/context/SheetContext";
import type { Action } from "@/hooks/useAction";
import { openSheet } from "@/lib/stores/sheetStore";

import { Button } from "./Button";
import { DiscardChangesSheet } from "./ConfirmSheet";
import { ErrorNotice } from "./Notice";
import { Sheet, type SheetProps } from "./Sheet";

interface FormSheetProps extends Pick<SheetProps, "title" | "subtitle" | "children"> {
  submitLabel: string;
  submission: Action;
  /** Whether dismissing the sheet would lose the member's work, and so asks first. */
  isDirty: boolean;
  isSubmitDisabled?: boolean;
  /** Replaces closing when the member leaves without submitting. */
  onDiscard?: () => void;
}

export function FormSheet({
  submitLabel,
  submission,
  isDirty,
  isSubmitDisabled,
  onDiscard,
  ...sheet
}: FormSheetProps): ReactNode {
  const { close, isClosing } = useSheet();
  const discardForm = onDiscard ?? close;
  const confirmDiscard = () => openSheet(<DiscardChangesSheet onDiscard={discardForm} />);
  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        label={submitLabel}
        disabled={isSubmitDisabled}
        isPending={submission.isPending}
        onPress={submission.run}
      />
    </>
  );
  return (
    <Sheet
      {...sheet}
      footer={footer}
      onDismiss={isDirty && !isClosing ? confirmDiscard : discardForm}
    />
  );
}
