const READS = new Set(['GET', 'HEAD', 'OPTIONS']);

/** Reads that succeed, and refusals by a limit, can come by the thousand. The metrics count them. */
function levelOf(method, status) {
  if (status >= 500 && status !== 503) return 'warn';
  return (status < 400 && READS.has(method)) || status === 429 || status === 503 ? 'debug' : 'info';
}

/** Logs each request by its route's pattern, and counts it if there are `metrics`. */
export function recordRequests(app, metrics) {
  app.addHook('onResponse', (request, reply, done) => {
    metrics?.countRequest(request, reply.statusCode, reply.elapsedTime);
    const level = levelOf(request.method, reply.statusCode);
    if (app.log.isLevelEnabled(level)) {
      app.log[level]({ req: request, res: reply, ms: Math.round(reply.elapsedTime) }, 'Answered');
    }
    done();
  });
}
