import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DocumentChecklist } from "@/components/documents/DocumentChecklist";
import { FollowUpSection } from "@/components/followUps/FollowUpSection";
import { Timeline } from "@/components/timeline/Timeline";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useActivities } from "@/hooks/useActivities";
import { useDocuments } from "@/hooks/useDocuments";
import { useApplicationFollowUps } from "@/hooks/useFollowUps";
import type { ApplicationRow } from "@/lib/api/types";
import { DETAIL_SECTIONS, type DetailSection } from "@/lib/navigation";

import { ApplicationDetails } from "./ApplicationDetails";

const SECTION_COMPONENTS = {
  timeline: Timeline,
  details: ApplicationDetails,
  followUps: FollowUpSection,
  documents: DocumentChecklist,
};

interface ApplicationSectionsProps {
  application: ApplicationRow;
  section: DetailSection;
  onSelect: (section: DetailSection) => void;
}

export function ApplicationSections({
  application,
  section,
  onSelect,
}: ApplicationSectionsProps): ReactNode {
  const { t } = useTranslation();
  const Section = SECTION_COMPONENTS[section];
  // Loads every section, so that an application opened once is whole offline.
  useActivities(application.id);
  useApplicationFollowUps(application.id);
  useDocuments(application.id);

  return (
    <>
      <SegmentedControl
        segments={DETAIL_SECTIONS.map((value) => ({
          value,
          label: t(`application.sections.${value}`),
        }))}
        selectedValue={section}
        onSelect={onSelect}
      />
      <Section application={application} />
    </>
  );
}
