// Which folders of the server may not import which, for ESLint's `import-x/no-restricted-paths`.
export const SERVER_LAYERS = [
  { target: 'server/src/db', from: ['server/src/api', 'server/src/cli', 'server/src/pipeline'] },
];
