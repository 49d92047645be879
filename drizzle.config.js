export default {
  dialect: 'postgresql',
  schema: './server/src/db/schema/*.js',
  out: './server/src/db/migrations',
};
