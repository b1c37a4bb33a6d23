export default function stopTestApi() {
  return globalThis.stopTestApi();
}
