import { useServices } from "@/context/ServicesContext";
import { exportApplications } from "@/lib/api/spreadsheets";
import type { ApplicationFilters } from "@/lib/api/types";
import { formatIsoDate } from "@/lib/format/time";

const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

/** Returns a function that downloads the matching applications and opens the share sheet. */
export function useExport(): (filters: ApplicationFilters) => Promise<void> {
  const { client, device } = useServices();
  return async (filters) => {
    const workbook = await exportApplications(client, filters);
    const fileName = `sopan-applications-${formatIsoDate(new Date())}.xlsx`;
    await device.files.shareFile(workbook, fileName, XLSX_MIME_TYPE);
  };
}
