/** A failure that the app expects and can explain, named by a stable code. */
export class Failure extends Error {
  constructor(code, details = {}) {
    super(code);
    this.name = 'Failure';
    this.code = code;
    this.details = details;
  }
}
