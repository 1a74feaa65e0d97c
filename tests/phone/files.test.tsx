import { beforeEach, expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { openSettings } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { elsewhere, placeWorker } from "./support/agency";
import { fillIn, launchAs, openTab, tap } from "./support/app";
import { phone } from "./support/phone";

const asText = (bytes) => Buffer.from(bytes).toString();

let agency;
beforeEach(async () => {
  agency = placeWorker();
});

async function openCamera() {
  await launchAs("freja");
  await openTab("Expenses");
  await tap("New expense");
  await tap("Photograph the receipt");
}

test("acceptance check 9: Share opens the system share sheet with the payslip's PDF", async () => {
  const payslip = {
    workerId: agency.worker.id,
    periodStart: "2026-01-01",
    periodEnd: "2026-01-31",
    netAmount: "18250.50",
  };
  agency.office.addPayslip(payslip, Buffer.from("%PDF-1.4 January"));
  await launchAs("freja");
  await openTab("Payslips");
  await tap(/18,250\.50/);
  const { uri } = (await screen.findByTestId("pdf")).props.source;
  await tap("Share");
  expect(shareAsync.mock.calls).toMatchObject([[uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" }]]);
  expect(uri).toMatch(/^file:\/\/\/cache\/.*\.pdf$/);
  expect(asText(phone.files.get(uri))).toBe("%PDF-1.4 January");
});

test("a denied camera is explained, with a link to the system's settings", async () => {
  phone.allowsCamera = false;
  await openCamera();
  await screen.findByText(/^An expense needs a photo of its receipt/);
  expect(screen.queryByTestId("camera")).toBeNull();
  await tap("Open system settings");
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("a retaken receipt is the one that is sent, as a smaller JPEG", async () => {
  await openCamera();
  await tap("Take photo");
  await tap("Retake");
  await tap("Take photo");
  await fillIn({ Amount: "149,50" });
  await tap("Submit");
  await screen.findByText("Expense submitted");
  const customer = await elsewhere("karen");
  const [expense] = (await customer.listExpenses({})).items;
  expect(expense).toMatchObject({ amount: 149.5, status: "pending" });
  expect(asText(await customer.download(expense.receiptUrl))).toBe(
    "file:///cache/Camera/2.heic.height-2000.jpeg",
  );
});

test("a picked PDF is uploaded and kept as a document", async () => {
  const file = {
    uri: "file:///cache/DocumentPicker/1.pdf",
    name: "Truckcertifikat.pdf",
    mimeType: "application/pdf",
    size: 900,
  };
  getDocumentAsync.mockResolvedValue({ assets: [file] });
  await launchAs("freja");
  await openTab("Profile");
  await tap("Add a document");
  await tap("Choose a file");
  await screen.findByText("Truckcertifikat.pdf");
  await fillIn({ Name: "Truckcertifikat" });
  await tap("Save");
  const worker = await elsewhere("freja");
  await waitFor(async () =>
    expect((await worker.listDocuments({})).items).toMatchObject([
      { name: expect.stringContaining("Truckcertifikat"), fileType: file.mimeType },
    ]),
  );
});
