/** The fake Jikan server listens beside the server that delivers the app. */
export function getFakeJikanPort(appPort: number): number {
  return appPort + 1;
}
