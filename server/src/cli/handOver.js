// Both ends of a job that `aptcal import`, `status` or `backup` hands to the running server.
import { OperatorError, describeError } from '../errors.js';

/** Prints what the server reports, and resolves to the job's exit code. */
export async function handOver(server, job, { isSample }) {
  server.send({ job, hasKey: !isSample });
  for (let message; (message = await server.receive());) {
    if ('text' in message) console.log(message.text);
    else if (message.failure) throw new OperatorError(message.failure);
    else return message.exitCode;
  }
  throw new OperatorError(
    'The server stopped before the job was done. What it had saved is kept: run the command again.',
  );
}

/** `run(job, print)` resolves to the exit code. */
export async function takeOver(line, run, { isSample }) {
  const request = await line.receive();
  if (!request) return;
  try {
    if (request.hasKey && isSample) {
      throw new OperatorError(
        'The server on this DATA_DIR is showing sample data. Restart it with PORTAL_SERVICE_KEY.',
      );
    }
    line.send({ exitCode: await run(request.job, (text) => line.send({ text })) });
  } catch (error) {
    line.send({ failure: describeError(error) });
  }
  line.close();
}
