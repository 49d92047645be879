export * from './readCertificate.js';
