import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Reads one JSON case from each non-blank line of `casesPath`. */
export function readCases<Case>(casesPath: string, caseSchema: z.ZodType<Case>): Case[] {
  const text = new TextDecoder().decode(readFileSync(casesPath));
  if (text.trim() === '') throw new Error(`${casesPath} has no cases`);
  return text.split('\n').flatMap((line, lineIndex) => {
    if (line.trim() === '') return [];
    try {
      return [caseSchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`Invalid case at ${casesPath}:${lineIndex + 1}\n${reason}`);
    }
  });
}
