import type { ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInputProps } from "react-native";

import { CatalogSelect } from "@/components/catalog/CatalogSelect";
import { AmountField } from "@/components/form/AmountField";
import { ControlledField } from "@/components/form/ControlledField";
import { TextField } from "@/components/form/TextField";
import { MemberSelect } from "@/components/team/MemberSelect";
import { Card } from "@/components/ui/Card";
import { spacing } from "@/constants/theme";
import { useIsManager } from "@/context/MemberContext";
import type { ApplicationInput, ApplicationValues } from "@/lib/validation/applicationForm";
import { formatMobileInput, INDIA_COUNTRY_CODE } from "@/lib/validation/parsers";

import { DuplicateNotice } from "./DuplicateNotice";

/** These are the borrower's details, and autofill would offer the agent's own. */
const NO_SUGGESTIONS: TextInputProps = { autoComplete: "off", autoCorrect: false };

interface ApplicationFieldsProps {
  form: UseFormReturn<ApplicationInput, unknown, ApplicationValues>;
  applicationId: string;
  isNew: boolean;
}

export function ApplicationFields({
  form: { control, setFocus },
  applicationId,
  isNew,
}: ApplicationFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isManager = useIsManager();

  function bindRequired(name: keyof ApplicationInput) {
    return { control, name, label: t(`fields.${name}`) };
  }

  function bindOptional(name: keyof ApplicationInput) {
    return { control, name, label: t("common.optional", { label: t(`fields.${name}`) }) };
  }

  function bindReturnKey(nextField: keyof ApplicationInput): TextInputProps {
    return {
      ...NO_SUGGESTIONS,
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <Card style={styles.card}>
        <TextField
          {...bindRequired("borrowerName")}
          {...bindReturnKey("borrowerPhone")}
          autoFocus={isNew}
          autoCapitalize="words"
        />
        <TextField
          {...bindRequired("borrowerPhone")}
          {...bindReturnKey("pan")}
          prefix={INDIA_COUNTRY_CODE}
          keyboardType="phone-pad"
          formatInput={formatMobileInput}
        />
        <DuplicateNotice control={control} applicationId={applicationId} />
        <TextField
          {...bindOptional("pan")}
          {...bindReturnKey("amountRequested")}
          autoCapitalize="characters"
        />
      </Card>
      <Card style={styles.card}>
        <AmountField {...bindRequired("amountRequested")} returnKeyType="done" />
        <ControlledField
          {...bindRequired("loanTypeId")}
          renderControl={(choice) => (
            <CatalogSelect
              {...choice}
              kind="loan-types"
              placeholder={t("catalog.loan-types.choose")}
            />
          )}
        />
        <ControlledField
          {...bindOptional("lenderId")}
          renderControl={(choice) => (
            <CatalogSelect
              {...choice}
              kind="lenders"
              placeholder={t("catalog.lenders.choose")}
              emptyLabel={t("application.noLender")}
            />
          )}
        />
        {isManager && (
          <ControlledField
            {...bindRequired("assigneeId")}
            renderControl={(choice) => <MemberSelect {...choice} />}
          />
        )}
      </Card>
      <Card style={styles.card}>
        <TextField
          {...bindOptional("city")}
          {...bindReturnKey("borrowerEmail")}
          autoCapitalize="words"
        />
        <TextField
          {...bindOptional("borrowerEmail")}
          {...bindReturnKey("source")}
          keyboardType="email-address"
          autoCapitalize="none"
        />
        <TextField
          {...bindOptional("source")}
          placeholder={t("application.sourcePlaceholder")}
          returnKeyType="done"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
});
