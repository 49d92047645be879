/** Answers from memory, and with 200 while the database is away: content is still being served. */
export async function healthRoutes(app, { content, settings }) {
  app.get('/health', (_request, reply) => {
    reply.header('cache-control', 'no-store').send({
      status: 'ok',
      database: content.database,
      sample: settings.isSample,
      complexes: content.snapshot.total,
      sources: content.sources,
    });
  });
}
