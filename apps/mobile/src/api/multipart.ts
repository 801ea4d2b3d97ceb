/**
 * Request options for a multipart upload. The generated types describe a binary part as a string,
 * so `body` only satisfies them and `bodySerializer` supplies what is sent.
 */
export function createMultipartOptions<Fields extends Record<string, string>>(
  file: Blob,
  fields: Fields,
): { body: Fields & { file: string }; bodySerializer(): FormData } {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", file);
  return { body: { ...fields, file: "" }, bodySerializer: () => form };
}
