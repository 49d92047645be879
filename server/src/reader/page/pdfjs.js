// pdf.js calls these two, and Node 20 lacks them. Only the reader's own thread is changed.
Promise.withResolvers ??= function withResolvers() {
  const parts = {};
  parts.promise = new this((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};
ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(length) {
  return this.slice(0, length);
};

export const { AnnotationMode, OPS, Util, getDocument } =
  await import('pdfjs-dist/legacy/build/pdf.mjs');
