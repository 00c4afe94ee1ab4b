/** A refusal whose message is meant for the API's caller. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const badInput = (field: string, problem: string) =>
  new ApiError(400, 'invalid_input', `${field}: ${problem}`, field);

export const notFound = (what: string) => new ApiError(404, 'not_found', `No such ${what}`);

/** A failure whose message tells the operator what to mend. The tool prints it without a stack. */
export class OperatorError extends Error {}
