import { promisify } from "node:util";
import express, { type Request, type Response } from "express";
import multer from "multer";
import { Refusal } from "@shared/errors";
import { LIMITS } from "@shared/limits";
import { fileTooLarge } from "@shared/rules/documents";

const tooLarge = (bytes: number) => () =>
  new Refusal("too_large", { message: `The body is at most ${bytes} bytes` });

// One byte over the limit gets through to the shared rule, which draws the exact line.
const upload = multer({
  defParamCharset: "utf8",
  limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 20, fieldSize: 1024 },
});

const READERS = {
  json: {
    name: "valid JSON",
    read: promisify(express.json({ limit: LIMITS.jsonBytes })),
    tooLarge: tooLarge(LIMITS.jsonBytes),
  },
  csv: {
    name: "a CSV file",
    read: promisify(express.raw({ type: () => true, limit: LIMITS.importBytes })),
    tooLarge: tooLarge(LIMITS.importBytes),
  },
  file: {
    name: 'a multipart form with one field "file"',
    read: promisify(upload.single("file")),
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
): Promise<void> {
  const reader = READERS[kind];
  try {
    await reader.read(request, response);
  } catch (error) {
    throw isOverLimit(error)
      ? reader.tooLarge()
      : new Refusal("invalid_input", { message: `The body must be ${reader.name}` });
  }
}

export function uploadedBytes(request: Request): Buffer {
  if (request.file) return request.file.buffer;
  throw new Refusal("invalid_input", {
    field: "file",
    message: "file: Send the file as this multipart field",
  });
}
