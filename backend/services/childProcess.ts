import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Refusal } from '@prumo/domain/dtos/errors';

interface Program {
  /** Names the file `<name>.process.ts` in the folder of the module at `beside`. */
  name: string;
  beside: string;
  timeLimitMs: number;
  heapLimitMb: number;
  /** The refusal for a request that takes the process past its time or its memory. */
  whenOverwhelmed: string;
}

type Answer<Result> = { result: Result } | { refusal: Pick<Refusal, 'code' | 'message'> };

type Ask<Request> = <Result>(request: Request) => Promise<Result>;

type Work<Request, Outcome> = (ask: Ask<Request>) => Promise<Outcome>;

function start({ name, beside, heapLimitMb, whenOverwhelmed }: Program) {
  const child = fork(new URL(`${name}.process${extname(beside)}`, beside), {
    execArgv: [...process.execArgv, `--max-old-space-size=${heapLimitMb}`],
    serialization: 'advanced',
  });
  const death = once(child, 'exit').then(([code, signal]) => {
    throw signal
      ? new Refusal('too_large', whenOverwhelmed)
      : new Error(`${name} ended with code ${code}.`);
  });
  return { child, death };
}

async function run<Request extends object, Outcome>(
  program: Program,
  work: Work<Request, Outcome>,
) {
  let running: ReturnType<typeof start> | undefined;

  async function ask<Result>(request: Request) {
    const { child, death } = (running ??= start(program));
    const timer = setTimeout(() => child.kill(), program.timeLimitMs);
    child.send(request);
    const [answer] = (await Promise.race([once(child, 'message'), death])
      .catch((error: unknown) => {
        running = undefined;
        throw error;
      })
      .finally(() => clearTimeout(timer))) as [Answer<Result>];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal.message);
    return answer.result;
  }

  try {
    return await work(ask);
  } finally {
    running?.child.kill();
  }
}

/** Gives each piece of heavy work a process of its own, one at a time, so that requests go on. */
export function createProcessQueue<Request extends object>(program: Program) {
  let last: Promise<unknown> = Promise.resolve();
  return <Outcome>(work: Work<Request, Outcome>) => {
    const outcome = last.then(() => run(program, work));
    last = Promise.allSettled([outcome]).then(() => undefined);
    return outcome;
  };
}

/** The child's side. A refusal reaches the parent as one; any other error ends the process. */
export function answerRequests<Request>(respond: (request: Request) => Promise<unknown>) {
  async function answer(request: Request): Promise<Answer<unknown>> {
    try {
      return { result: await respond(request) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { refusal: { code: error.code, message: error.message } };
    }
  }
  process.on('message', async (request: Request) => process.send?.(await answer(request)));
}
