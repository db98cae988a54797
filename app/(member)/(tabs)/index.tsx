import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { TabHeader } from "@/components/layout/Header";
import { Pipeline } from "@/components/pipeline/Pipeline";
import { useMember } from "@/context/MemberContext";
import { usePipelinePrefetch } from "@/hooks/usePipeline";

export default function PipelineScreen(): ReactNode {
  const { t } = useTranslation();
  const { role } = useMember();
  usePipelinePrefetch();
  return <Pipeline title={t(`pipeline.titles.${role}`)} Header={TabHeader} />;
}
