import { readFileSync } from 'node:fs';

export function readCases<Case>(name: string): Case[] {
  const lines = readFileSync(`${__dirname}/cases/${name}.jsonl`, 'utf8').trim().split('\n');
  return lines.map(line => JSON.parse(line));
}
