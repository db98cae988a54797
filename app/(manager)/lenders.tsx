import type { ReactNode } from "react";

import { CatalogScreen } from "@/components/catalog/CatalogScreen";

export default function LendersScreen(): ReactNode {
  return <CatalogScreen kind="lenders" />;
}
