export default async function stopIntegrationServer() {
  await globalThis.devServer.stopServer();
}
