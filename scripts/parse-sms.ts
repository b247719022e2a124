/** Reads JSON lines `{sender, body, region}` from stdin and prints one result line for each. */
import { createInterface } from 'node:readline';

import * as v from 'valibot';

import { maskSensitiveText, parseBankAlert } from '@/domain/bank-alerts';

const messageSchema = v.object(
  {
    sender: v.nullish(v.string('sender must be a string or null'), ''),
    body: v.string('body must be a string'),
    region: v.nullish(v.string('region must be a string or null')),
  },
  'Expected a JSON object with a body',
);

const pendingLines: string[] = [];

/** Writes once per chunk of input, because a write takes longer than parsing a message. */
function printLine(line: string): void {
  if (pendingLines.length === 0) setImmediate(() => console.log(pendingLines.splice(0).join('\n')));
  pendingLines.push(line);
}

function parseLine(line: string): object | null {
  const { sender, body, region } = v.parse(messageSchema, JSON.parse(line));
  // The app masks a message before it parses it.
  const alert = parseBankAlert({ sender, body: maskSensitiveText(body), region });
  if (!alert) return null;
  const { amount, currency, direction, merchant, accountLast4, balance } = alert;
  return { amount, currency, direction, merchant, accountLast4, balance };
}

let lineNumber = 0;
createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (rawLine) => {
  lineNumber += 1;
  // Trimming also removes a byte order mark.
  const line = rawLine.trim();
  if (line === '') return;
  try {
    printLine(JSON.stringify(parseLine(line)));
  } catch (error) {
    // The null keeps the output lines aligned with the input lines.
    printLine('null');
    console.error(`Line ${lineNumber}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
});
