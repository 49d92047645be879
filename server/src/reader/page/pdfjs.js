// pdf.js calls these two, and Node 20 lacks them. Only the reader's own thread is changed.
Promise.withResolvers ??= function withResolvers() {
  const parts = {};
  parts.promise = new this((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};
ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(length) {
  return this.slice(0, length);
};

const { push } = Array.prototype;

export const { AnnotationMode, OPS, Util, getDocument } =
  await import('pdfjs-dist/legacy/build/pdf.mjs');
// Loaded now, pdf.js finds its parser in place and does not load it at the first file.
await import('pdfjs-dist/legacy/build/pdf.worker.mjs');

// Both replace `push` to mend a corner that no PDF reaches, which makes all reading far slower.
Array.prototype.push = push;
