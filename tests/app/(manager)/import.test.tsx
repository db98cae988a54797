import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import type { ImportPreview, Schemas } from "@/lib/api/types";
import {
  chooseOption,
  createErrorBody,
  createImportPreview,
  createRow,
  device,
  emitOrganisationChange,
  enterText,
  expectText,
  getButton,
  getLastParams,
  getRequests,
  launchAppAs,
  NOW,
  pressButton,
  server,
  stubList,
  stubPipeline,
  withholdReply,
} from "@/tests/support";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const PREVIEW_URL = "/imports/preview";
const EXPORT_URL = "/exports/applications";

function chooseFile(size = 20_000) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: "file:///leads.xlsx", name: "leads.xlsx", size, lastModified: 0 }],
  });
  return pressButton("Choose a file");
}

function previewFile(overrides?: Partial<ImportPreview>) {
  server.onPost(PREVIEW_URL).reply(200, createImportPreview(overrides));
  return chooseFile();
}

function getLastOptions(url: string) {
  return JSON.parse(getRequests("post", url).at(-1)?.data.get("options"));
}

describe("import", () => {
  beforeEach(async () => {
    stubPipeline([]);
    await launchAppAs("manager");
    await pressButton("Import from Excel");
  });

  test("the preview shows counts, effects and row errors, and imports nothing", async () => {
    await previewFile({
      validRowCount: 8,
      duplicateRowNumbers: [2, 3, 4],
      errorRowCount: 1,
      errors: [
        {
          rowNumber: 9,
          field: "amountRequested",
          code: "amount_is_range",
          columnHeader: "LOGIN AMT",
          value: "5-10 lakh",
        },
      ],
      newLenderNames: ["Axis Bank"],
      unmatchedAssigneeNames: ["Pooja"],
    });

    expect(screen.getAllByLabelText(/^(Ready: 8|Already here: 3|Need a fix: 1)$/)).toHaveLength(3);
    expectText("Axis Bank", "Pooja", "2–4", "Row 9 · LOGIN AMT", /“5-10 lakh” is a range/);
    expect(getRequests("post", "/imports")).toEqual([]);
  });

  test("a changed column, date order and default amount all reach the next preview", async () => {
    await previewFile({ isDateOrderAmbiguous: true, needsDefaultAmount: true });
    expectText(/These dates can be read both ways/, /Some rows have no amount/);

    await chooseOption("Mobile number", "Alt Phone");
    await chooseOption("Date order", "Month first");
    await pressButton("Default amount");
    await enterText("Amount requested", "5,00,000");
    await pressButton("Save");

    expect(getLastOptions(PREVIEW_URL)).toEqual({
      mapping: { borrowerPhone: 4 },
      dateOrder: "month_first",
      defaultAmount: "500000.00",
    });
  });

  test("another sheet drops the columns chosen for the first", async () => {
    await previewFile({ sheetNames: ["January", "February"], sheetName: "January" });
    await chooseOption("Mobile number", "Alt Phone");

    await chooseOption("Sheet", "February");

    expect(getLastOptions(PREVIEW_URL)).toEqual({
      sheetName: "February",
      mapping: null,
      dateOrder: null,
    });
  });

  test("the import uses the previewed options, and its rows appear in the pipeline", async () => {
    const result: Schemas["ImportResult"] = {
      id: "import-1",
      importedRowCount: 12,
      duplicateRowNumbers: [],
      errors: [],
    };
    server.onPost("/imports").reply(201, result);
    await previewFile();
    stubPipeline([createRow()]);

    await pressButton("Import 12 applications");
    expect(getLastOptions("/imports")).toEqual({
      dateOrder: "day_first",
      defaultAssigneeId: "member-a",
    });
    expectText("12 applications imported");

    await pressButton("Open the pipeline");
    expectText("Sunita Verma");
  });

  test("a running import shows its progress and cannot start again", async () => {
    server.onPost("/imports").reply(({ onUploadProgress }) => {
      onUploadProgress?.({ progress: 0.6, loaded: 6, bytes: 6, lengthComputable: true });
      return withholdReply();
    });
    await previewFile();

    await pressButton("Import 12 applications");

    expectText("Sending the file: 60%");
    expect(getButton("Import 12 applications")).toBeDisabled();
  });

  test("a file that the server cannot read gets a message with the cause", async () => {
    server.onPost(PREVIEW_URL).reply(422, createErrorBody("file_password_protected"));

    await chooseFile();

    expectText("The file has a password. Save a copy without one.");
  });

  test("a file over 10 MB is refused without an upload", async () => {
    await chooseFile(12 * 1024 * 1024);

    expectText("This file is 12 MB. The limit is 10 MB.");
    expect(server.history.post).toEqual([]);
  });

  test("an undo reports the deleted and the kept rows", async () => {
    stubList("/imports", [
      { id: "import-1", fileName: "leads.xlsx", rowCount: 12, createdAt: NOW },
    ]);
    server.onDelete("/imports/import-1").reply(200, { deletedRowCount: 10, keptRowCount: 2 });
    await emitOrganisationChange();

    await pressButton("Undo");
    await pressButton("Undo import");

    expectText("10 applications deleted · 2 kept");
  });
});

test("an import that began in Settings also ends in the pipeline", async () => {
  server
    .onPost("/imports")
    .reply(201, { id: "import-1", importedRowCount: 12, duplicateRowNumbers: [], errors: [] });
  await launchAppAs("manager", "/settings");
  await pressButton("Import applications");
  await previewFile();
  await pressButton("Import 12 applications");

  await pressButton("Open the pipeline");

  expectText("Sunita Verma");
});

describe("export", () => {
  test("the pipeline's status and filters are exported through the share sheet", async () => {
    const workbook = new ArrayBuffer(8);
    server.onGet(EXPORT_URL).reply(200, workbook);
    await launchAppAs("manager");
    await pressButton("Filters");
    await chooseOption("Lender: All", "HDFC Bank");

    await pressButton("Export to Excel");

    expect(getLastParams(EXPORT_URL)).toEqual({ status: "new", lenderId: "lender-1" });
    expect(device.files.shareFile).toHaveBeenCalledWith(
      workbook,
      "sopan-applications-2027-02-09.xlsx",
      "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    );
  });

  test("a failed export of all applications is reported", async () => {
    server.onGet(EXPORT_URL).reply(500);
    await launchAppAs("manager", "/settings");

    await pressButton("Export to Excel");

    expect(getLastParams(EXPORT_URL)).toEqual({});
    expectText("Something went wrong. Try again.");
    expect(device.files.shareFile).not.toHaveBeenCalled();
  });
});
