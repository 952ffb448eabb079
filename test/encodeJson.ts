export function encodeJson(value) {
  return new TextEncoder().encode(JSON.stringify(value));
}
