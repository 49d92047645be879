// Which folders of the server may not import which, for ESLint's `import-x/no-restricted-paths`.
const SRC = 'server/src';
const inSrc = (...names) => names.map((name) => `${SRC}/${name}`);

/** Each imports only from those before it. `run` takes every source through the four steps. */
const STEPS = inSrc(
  ...['read', 'store', 'compose', 'publish', 'run'].map((step) => `pipeline/${step}`),
);

/** The unit's other files are its own. */
const onlyByIndex = (unit, ...users) => ({
  target: inSrc(...users),
  from: `${SRC}/${unit}`,
  except: ['index.js'],
  message: `Use ${unit}/index.js.`,
});

const independent = (unit, ...others) => ({
  target: `${SRC}/${unit}`,
  from: inSrc(...others),
  message: `${unit} knows nothing of ${others.join(', ')}.`,
});

export const SERVER_LAYERS = [
  ...STEPS.slice(0, -1).map((target, index) => ({
    target,
    from: [...STEPS.slice(index + 1), ...inSrc('pipeline/index.js', 'sample')],
    message: 'A step imports only from those before it: read, store, compose, publish.',
  })),
  {
    target: inSrc('pipeline/read/*.js', 'pipeline/read/!(portal)/**'),
    from: `${SRC}/db`,
    message: 'Reading leaves the database to store. Only the portal client counts its calls there.',
  },
  independent('pipeline/compose', 'db'),
  independent('pipeline', 'api', 'cli'),
  independent('reader', 'api', 'cli', 'db', 'pipeline', 'sample'),
  independent('sample', 'api', 'cli', 'pipeline', 'reader'),
  independent('api', 'cli', 'pipeline', 'reader', 'sample'),
  independent('db', 'api', 'cli', 'pipeline', 'reader', 'sample'),
  onlyByIndex('reader', 'pipeline', 'cli'),
  onlyByIndex('pipeline', 'cli'),
];
