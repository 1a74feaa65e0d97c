import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { isRefusal, Refusal } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import { fileTooLarge } from "@shared/rules/documents";

const tooLarge = (bytes: number) => () =>
  new Refusal("too_large", { message: `The body is at most ${bytes} bytes` });

// One byte over the limit gets through to the shared rule, which draws the exact line.
const limits = { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 20, fieldSize: 1024 };

const jsonBody = promisify(express.json({ limit: LIMITS.jsonBytes }));
const rawBody = promisify(express.raw({ type: () => true, limit: LIMITS.importBytes }));

const READERS = {
  json: {
    name: "valid JSON",
    reader: () => jsonBody,
    tooLarge: tooLarge(LIMITS.jsonBytes),
  },
  csv: {
    name: "a CSV file",
    reader: () => rawBody,
    tooLarge: tooLarge(LIMITS.importBytes),
  },
  file: {
    name: 'a multipart form with one field "file"',
    reader: (storage?: multer.StorageEngine) =>
      promisify(multer({ defParamCharset: "utf8", limits, storage }).single("file")),
    tooLarge: fileTooLarge,
  },
};

const isOverLimit = (error: unknown) =>
  error instanceof multer.MulterError
    ? error.code === "LIMIT_FILE_SIZE"
    : error instanceof Error && "status" in error && error.status === 413;

/** Runs after the access check, so that a stranger cannot make the server hold a file in memory. */
export async function readBody(
  kind: keyof typeof READERS,
  request: Request,
  response: Response,
  storage?: multer.StorageEngine,
): Promise<void> {
  const body = READERS[kind];
  try {
    await body.reader(storage)(request, response);
  } catch (error) {
    // A failure of the disk is not the sender's.
    if (isRefusal(error) || (error instanceof Error && "path" in error)) throw error;
    throw isOverLimit(error)
      ? body.tooLarge()
      : new Refusal("invalid_input", { message: `The body must be ${body.name}` });
  }
}

export function uploadedBytes(request: Request): Buffer {
  if (request.file) return request.file.buffer;
  throw new Refusal("invalid_input", {
    field: "file",
    message: "file: Send the file as this multipart field",
  });
}
