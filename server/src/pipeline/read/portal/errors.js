/** A failed outside request. Its message never holds a URL or the key. */
export class PortalError extends Error {
  constructor(message, { transient = false } = {}) {
    super(message);
    this.transient = transient;
  }
}

/** The service takes no more calls today. Stop, keep what was read, and resume tomorrow. */
export class QuotaError extends PortalError {
  constructor() {
    super("the day's quota is used up; reading resumes tomorrow");
  }
}
