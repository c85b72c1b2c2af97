/** The development processes listen on consecutive ports, starting with the API's. */
export interface Ports {
  api: number;
  preview: number;
  print: number;
  metro: number;
}

export function getPorts(apiPort: number): Ports {
  return { api: apiPort, preview: apiPort + 1, print: apiPort + 2, metro: apiPort + 3 };
}

/** For code that runs in the preview's page. */
export function getServiceUrl(service: keyof Ports): string {
  const ports = getPorts(Number(window.location.port) - 1);
  return `http://${window.location.hostname}:${ports[service]}`;
}
