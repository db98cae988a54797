import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ScreenFooter } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { DiscardChangesSheet } from "@/components/ui/ConfirmSheet";
import { FormScrollView } from "@/components/ui/FormScrollView";
import { ErrorNotice } from "@/components/ui/Notice";
import { useMember } from "@/context/MemberContext";
import { useApplicationWrites } from "@/hooks/useApplication";
import { useSubmit } from "@/hooks/useSubmit";
import type { Application } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";
import { applicationSchema, getApplicationInput } from "@/lib/validation/applicationForm";

import { ApplicationFields } from "./ApplicationFields";

interface ApplicationFormProps {
  id: string;
  /** The application to edit. Without it the form creates one under `id`. */
  application?: Application;
  onSaved: () => void;
}

export function ApplicationForm({ id, application, onSaved }: ApplicationFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const { createApplication, updateApplication } = useApplicationWrites();
  // Changes are measured against the application as it was when the form opened.
  const [original] = useState(application);
  const [isSaved, setIsSaved] = useState(false);

  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: getApplicationInput(original, member.id),
    mode: "onTouched",
  });
  const submission = useSubmit(form, async (values) => {
    await (original ? updateApplication(original, values) : createApplication(id, values));
    showSuccessToast(t("application.saved"));
    setIsSaved(true);
  });

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => {
    openSheet(<DiscardChangesSheet onDiscard={() => navigation.dispatch(data.action)} />);
  });
  // Leaves in an effect, after the render that lifts the guard above.
  const leaveForm = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) leaveForm();
  }, [isSaved]);

  return (
    <>
      <FormScrollView>
        <ApplicationFields form={form} applicationId={id} isNew={!original} />
      </FormScrollView>
      <ScreenFooter>
        <ErrorNotice error={submission.error} />
        <Button
          label={t("application.save")}
          isPending={submission.isPending}
          onPress={submission.run}
        />
      </ScreenFooter>
    </>
  );
}
