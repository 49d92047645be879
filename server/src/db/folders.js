import path from 'node:path';

export const embeddedFolder = ({ dataDir, isSample }) =>
  path.join(dataDir, 'database', isSample ? 'sample' : 'real');
