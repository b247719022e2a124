/** Reads JSON lines `{sender, body, region}` from stdin and prints one result line for each. */
import { createInterface } from 'node:readline';

import { object, string } from 'yup';

import { maskSensitiveText, parseBankAlert } from '@/domain/bank-alerts';

const messageSchema = object({
  sender: string().nullable(),
  body: string().defined(),
  region: string().nullable(),
}).strict();

function parseLine(line: string): object | null {
  const { sender, body, region } = messageSchema.validateSync(JSON.parse(line));
  // The app masks a message before it parses it.
  const alert = parseBankAlert({ sender: sender ?? '', body: maskSensitiveText(body), region });
  if (!alert) return null;
  const { amount, currency, direction, merchant, accountLast4, balance } = alert;
  return { amount, currency, direction, merchant, accountLast4, balance };
}

async function parseStandardInput(): Promise<void> {
  let lineNumber = 0;
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    lineNumber += 1;
    if (line.trim() === '') continue;
    try {
      console.log(JSON.stringify(parseLine(line)));
    } catch (error) {
      // The null keeps the output lines aligned with the input lines.
      console.log('null');
      console.error(`Line ${lineNumber}: ${error instanceof Error ? error.message : error}`);
      process.exitCode = 1;
    }
  }
}

void parseStandardInput();
