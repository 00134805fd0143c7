import { spawn, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { hermesBinary } from './binary';
import type { Relay } from './relay';
import { CLOSING, writeScript } from './script';

const REQUEST = 'HERMES REQUEST ';
const IDLE = 'HERMES IDLE';
const TIMEOUT_MS = 300_000;

const resultIn = (closing: string): unknown => JSON.parse(closing.slice(CLOSING.length)).result;

/**
 * Calls the `run(input)` that a program exports on the Hermes VM, and returns what it resolves with.
 * Both travel as JSON. The VM has no Intl, and its requests get no reply.
 */
export function runOnHermes(program: string, input: unknown = null): unknown {
  const file = writeScript(program, input);
  const { stdout, stderr, error } = spawnSync(hermesBinary, ['-w', file], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    timeout: TIMEOUT_MS,
  });
  const closing = stdout.split('\n').find((line) => line.startsWith(CLOSING));
  if (!closing) throw new Error(`${file} did not finish on Hermes.\n${stdout}${stderr}${error ?? ''}`);
  return resultIn(closing);
}

/** The same, with `relay` answering its requests. It uses the REPL, the only way into a VM that is running. */
export async function runOnHermesOnline(program: string, input: unknown, relay: Relay): Promise<unknown> {
  const file = writeScript(program, input);
  const vm = spawn(hermesBinary, ['-w', '-prompt='], { timeout: TIMEOUT_MS });
  const type = (code: string): boolean => vm.stdin.write(`void ${code}\nprint('${IDLE}')\n`);
  const unanswered = [];
  const printed: string[] = [];
  vm.stderr.on('data', (text) => printed.push(String(text)));

  try {
    type(`(0, eval)(${JSON.stringify(readFileSync(file, 'utf8'))})`);
    for await (const line of createInterface({ input: vm.stdout })) {
      if (line.startsWith(CLOSING)) return resultIn(line);
      if (line.startsWith(REQUEST)) unanswered.push(JSON.parse(line.slice(REQUEST.length)));
      else if (line !== IDLE && line !== 'undefined') printed.push(line);
      if (line !== IDLE) continue;

      const request = unanswered.shift();
      if (!request) break;
      type(`hermesReply(${request.id}, ${JSON.stringify(await relay(request))})`);
    }
    throw new Error(`${file} did not finish on Hermes.\n${printed.join('\n')}`);
  } finally {
    vm.kill();
  }
}
