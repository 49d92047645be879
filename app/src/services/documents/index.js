import { openGovernmentApp } from './governmentApp';
import { pickPdf, sweepPickedCopies } from './picker';

export const createDocumentServices = () => ({
  documents: {
    pickPdf,
    sweepPickedCopies,
    openGovernmentApp,
    // pdf.js is most of the app's size. On the web this is a chunk of its own.
    loadReader: () => import('./pdfPages'),
  },
});
