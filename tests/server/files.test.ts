import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createPlacement } from "../support/agency";
import { fileForm, httpClient } from "../support/http";
import { startTestServer } from "../support/test-server";
import {
  addDocument,
  addExpense,
  addPayslip,
  createNeighbours,
  expenseValues,
  fileId,
  payslipForm,
  pdf,
  photo,
  picture,
  storedFiles,
  upload,
} from "../support/worker-files";

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test("10,485,760 bytes pass and one more gets 413, for documents, receipts and payslips", async () => {
  const { agency, office, worker } = await createPlacement(server.url);
  const jpeg = await photo();
  const sends = [
    (size) => worker.post("/media", fileForm(pdf("Big", size), "big.pdf")),
    (size) => worker.post("/media", fileForm(Buffer.concat([jpeg], size), "big.jpg")),
    (size) => office.post("/office/payslips", payslipForm(worker, {}, pdf("Big", size))),
  ];
  for (const send of sends) {
    expect((await send(10_485_760)).status).toBe(201);
    for (const size of [10_485_761, 15_000_000]) {
      const { status, body } = await send(size);
      expect([status, body.error]).toEqual([
        413,
        { code: "too_large", field: "file", message: "A file is at most 10485760 bytes" },
      ]);
    }
  }
  expect(await storedFiles(server.dataDir, agency)).toHaveLength(3);
});

test("a file is typed by its content, and comes back as an attachment under a name of the server's", async () => {
  const { agency, worker } = await createPlacement(server.url);
  for (const [bytes, type, extension] of [
    [pdf(), "application/pdf", "pdf"],
    [await photo(), "image/jpeg", "jpg"],
    [await picture().png().toBuffer(), "image/png", "png"],
  ]) {
    const { url } = await worker.must.post("/media", fileForm(bytes, '../../lønæ".html'));
    expect(Object.fromEntries((await worker.get(url)).headers)).toMatchObject({
      "content-type": type,
      "content-disposition": `attachment; filename=${fileId(url)}.${extension}`,
      "x-content-type-options": "nosniff",
      "cache-control": "no-store",
    });
    expect((await stat(join(server.dataDir, "files", agency.id, fileId(url)))).mode & 0o077).toBe(0);
  }
  expect((await worker.get(await upload(worker, pdf("Untouched")))).bytes).toEqual(pdf("Untouched"));
});

test("anything but a whole JPEG, PNG or PDF gets 415 and is not stored", async () => {
  const { agency, worker } = await createPlacement(server.url);
  const refused = {
    empty: Buffer.alloc(0),
    page: Buffer.from("<html><script>alert(1)</script></html>"),
    drawing: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    gif: await picture().gif().toBuffer(),
    webp: await picture().webp().toBuffer(),
    headOnly: (await photo()).subarray(0, 60),
    cutShort: (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    tooManyPixels: await picture(8000, 6600).png({ compressionLevel: 1 }).toBuffer(),
  };
  for (const [name, bytes] of Object.entries(refused)) {
    const { status, body } = await worker.post("/media", fileForm(bytes, "receipt.jpg"));
    expect([status, body.error?.code, body.error?.field], name).toEqual([415, "unsupported_type", "file"]);
  }
  expect(await storedFiles(server.dataDir, agency)).toEqual([]);
});

test("a request without exactly one field named file gets 400", async () => {
  const { worker } = await createPlacement(server.url);
  const [twice, misnamed] = [fileForm(pdf(), "a.pdf"), new FormData()];
  twice.append("file", new Blob([pdf()]), "b.pdf");
  misnamed.append("photo", new Blob([pdf()]), "a.pdf");
  for (const body of [undefined, { file: "x" }, pdf(), twice, misnamed])
    expect((await worker.post("/media", body)).code).toBe("invalid_input");
  const unfinished = Buffer.from(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF',
  );
  const type = { "content-type": "multipart/form-data; boundary=b" };
  expect((await worker.post("/media", unfinished, type)).code).toBe("invalid_input");
});

test.each(["jpeg", "png"])("a %s photo loses its metadata and is stored upright", async (format) => {
  const { worker } = await createPlacement(server.url);
  const taken = await picture(40, 20)
    .withExif({ IFD0: { Artist: "Karen Blix" }, IFD3: { GPSLatitude: "55/1 27/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Karen Blix</x:xmpmeta>')
    .toFormat(format)
    .toBuffer();
  expect((await sharp(taken).metadata()).exif.includes("Karen Blix")).toBe(true);

  const { bytes } = await worker.get(await upload(worker, Buffer.concat([taken, Buffer.from("Karen Blix")])));
  const { exif, xmp, orientation, width, height } = await sharp(bytes).metadata();
  expect([exif, xmp, orientation, width, height]).toEqual([undefined, undefined, undefined, 20, 40]);
  expect(bytes.includes("Karen Blix")).toBe(false);
});

test("a photo over 4,000 pixels long is scaled down to that, and a damaged one before it does no harm", async () => {
  const { worker } = await createPlacement(server.url);
  const large = await picture(8000, 400).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const [damaged, url] = await Promise.all([
    worker.post("/media", fileForm(large.subarray(0, 900), "a")),
    upload(worker, large),
  ]);
  expect(damaged.status).toBe(415);
  expect(await sharp((await worker.get(url)).bytes).metadata()).toMatchObject({ width: 200, height: 4000 });
});

test("a file is read by those who may see its record, and by nobody else", async () => {
  const { office, worker, customer, assignment, abroad, strangers } = await createNeighbours(server.url);
  const files = [
    [(await addExpense(worker, assignment)).receiptUrl, { customer: 200, office: 200 }],
    [(await addPayslip(office, worker)).pdfUrl, { customer: 404, office: 200 }],
    [(await addDocument(worker, { type: "id" })).fileUrl, { customer: 404, office: 404 }],
    [(await addDocument(worker)).fileUrl, { customer: 404, office: 404 }],
    [await upload(worker), { customer: 404, office: 404 }],
  ];
  for (const [url, expected] of files) {
    const forOffice = `/office/media/${fileId(url)}`;
    expect((await worker.get(url)).status).toBe(200);
    expect({
      customer: (await customer.get(url)).status,
      office: (await office.get(forOffice)).status,
    }).toEqual(expected);
    for (const stranger of strangers) expect((await stranger.get(url)).status).toBe(404);
    expect((await abroad.office.get(forOffice)).status).toBe(404);
    expect((await httpClient(server.url).get(url)).status).toBe(401);
  }
});

test("a worker can attach only their own uploads, and a customer cannot upload", async () => {
  const { office, worker, customer, assignment, colleague, abroad } = await createNeighbours(server.url);
  const notTheirs = [
    await upload(colleague),
    await upload(abroad.worker),
    (await addPayslip(office, worker)).pdfUrl,
    `/api/media/${randomUUID()}`,
    "/api/media/../me",
    `https://elsewhere.example.test${await upload(worker)}`,
  ];
  for (const url of notTheirs) {
    const asReceipt = await worker.put(`/expenses/${randomUUID()}`, expenseValues(assignment, url));
    expect(asReceipt.body.error, url).toMatchObject({ code: "not_found", field: "receiptUrl" });
    const asDocument = await worker.put(`/documents/${randomUUID()}`, {
      type: "other",
      name: "x",
      fileUrl: url,
    });
    expect(asDocument.body.error, url).toMatchObject({ code: "not_found", field: "fileUrl" });
  }
  expect((await customer.post("/media", fileForm(pdf(), "a.pdf"))).status).toBe(403);
});
