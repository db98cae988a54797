import type { ReactNode } from "react";

import { CatalogScreen } from "@/components/catalog/CatalogScreen";

export default function LoanTypesScreen(): ReactNode {
  return <CatalogScreen kind="loan-types" />;
}
