import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NameSheet } from "@/components/form/NameSheet";
import { StackHeader } from "@/components/layout/Header";
import { Screen, ScreenContent, ScreenFooter } from "@/components/layout/Screen";
import { RecordList } from "@/components/settings/RecordList";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { useCatalog, useCatalogWrites } from "@/hooks/useCatalog";
import type { CatalogEntry, CatalogKind } from "@/lib/api/types";
import { openSheet } from "@/lib/stores/sheetStore";
import { showSuccessToast } from "@/lib/stores/toastStore";

import { AddCatalogEntryButton } from "./AddCatalogEntryButton";

const ICONS = { lenders: "business", "loan-types": "pricetags" } as const;

export function CatalogScreen({ kind }: { kind: CatalogKind }): ReactNode {
  const { t } = useTranslation();
  const query = useCatalog(kind);
  return (
    <Screen>
      <StackHeader title={t(`catalog.${kind}.title`)} />
      <ScreenContent>
        {query.data?.length === 0 ? (
          <EmptyState
            icon={`${ICONS[kind]}-outline`}
            title={t(`catalog.${kind}.emptyTitle`)}
            message={t(`catalog.${kind}.emptyMessage`)}
          />
        ) : (
          <RecordList
            query={query}
            renderRow={(entry) => <CatalogRow key={entry.id} kind={kind} entry={entry} />}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <AddCatalogEntryButton kind={kind} />
      </ScreenFooter>
    </Screen>
  );
}

function CatalogRow({
  kind,
  entry: { id, name, active },
}: {
  kind: CatalogKind;
  entry: CatalogEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { updateEntry } = useCatalogWrites(kind);
  const toggle = active ? "deactivate" : "restore";

  async function toggleActive(): Promise<void> {
    await updateEntry(id, { active: !active });
    showSuccessToast(t("common.saved"));
  }

  function openRenameSheet(): void {
    openSheet(
      <NameSheet
        title={t("catalog.rename")}
        initialName={name}
        onSave={(newName) => updateEntry(id, { name: newName })}
      />,
    );
  }

  function openToggleSheet(): void {
    openSheet(
      <ConfirmSheet
        isDestructive={active}
        title={t(`catalog.${toggle}.title`, { name })}
        message={t(`catalog.${toggle}.message`)}
        confirmLabel={t(`catalog.${toggle}.action`)}
        onConfirm={toggleActive}
      />,
    );
  }

  function openMenu(): void {
    openSheet(
      <MenuSheet
        title={name}
        items={[
          { title: t("catalog.rename"), icon: "create-outline", onPress: openRenameSheet },
          {
            title: t(`catalog.${toggle}.action`),
            icon: active ? "eye-off-outline" : "refresh",
            isDestructive: active,
            onPress: openToggleSheet,
          },
        ]}
      />,
    );
  }

  return <ListRow icon={ICONS[kind]} title={name} onPress={openMenu} />;
}
