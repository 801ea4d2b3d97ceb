export { ApiError } from "./ApiError";
export { type ApiClient, unwrapResponse } from "./client";
export { useApi } from "./context";
export { createMultipartOptions } from "./multipart";
