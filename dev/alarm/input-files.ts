import { readFileSync, statSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { z } from "zod";

const MAX_FILE_BYTES = 256 * 1024 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 5;

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError({ issues: error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT) });
  }
  return error instanceof Error ? error.message : String(error);
}

/** Reads a UTF-8 file for a command. On bad input it prints the cause and exits with status 1. */
export function readInputFile<Data>(
  filePath: string,
  parseText: (text: string) => unknown,
  schema: z.ZodType<Data>,
): Data {
  try {
    const { size } = statSync(filePath);
    if (size > MAX_FILE_BYTES) {
      throw new Error(`size=${size} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
    }
    const text = new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(filePath));
    return schema.parse(parseText(text));
  } catch (error) {
    console.error(`Cannot read ${filePath}: ${describeError(error)}`);
    process.exit(1);
  }
}

export function readCsvFile<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const parseRows = (text: string): unknown => parse(text, { columns: true, skipEmptyLines: true });
  return readInputFile(filePath, parseRows, z.array(rowSchema));
}
