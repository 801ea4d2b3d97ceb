import type { ErrorCode } from "@palmares/api-schema";

type ApiErrorCode = ErrorCode | "network" | "timeout";

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  /** The match that the error names, as with `played_same_match`. */
  readonly matchId: string | null;

  constructor(
    code: ApiErrorCode,
    message: string,
    details: { status?: number; matchId?: string | null } = {},
  ) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = details.status ?? null;
    this.matchId = details.matchId ?? null;
  }
}
