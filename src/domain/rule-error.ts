type RuleErrorCode = 'recordNotFound' | 'dateOutOfRange' | 'endBeforeStart' | 'invalidChange';

/** A change that the rules reject. The store shows the message for `code` and writes nothing. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;

  constructor(code: RuleErrorCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
