export { ApiError } from "./ApiError";
export { unwrapResponse } from "./client";
export { useApi } from "./context";
export { createMultipartOptions } from "./multipart";
