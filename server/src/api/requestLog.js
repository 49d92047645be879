const READS = new Set(['GET', 'HEAD', 'OPTIONS']);

/** Reads that succeed, and refusals by a limit, can come by the thousand. The metrics count them. */
function levelOf(method, status) {
  if (status >= 500 && status !== 503) return 'warn';
  return (status < 400 && READS.has(method)) || status === 429 || status === 503 ? 'debug' : 'info';
}

/** Logs each request by its route's pattern, and counts it if there are `metrics`. */
export function recordRequests(app, metrics) {
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    metrics?.countRequest(request, statusCode, elapsedTime);
    const fields = { req: request, res: reply, ms: Math.round(elapsedTime) };
    app.log[levelOf(request.method, statusCode)](fields, 'Answered');
    done();
  });
}
