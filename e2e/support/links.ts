import type { Phone } from "./phone";

/** Replaces the browser's way to open a link, and returns the list that receives the URLs. */
export async function captureLinks(phone: Phone): Promise<string[]> {
  const urls: string[] = [];
  await phone.page.exposeFunction("captureLink", (url: string) => urls.push(url));
  await phone.page.addInitScript("window.open = (url) => void window.captureLink(url)");
  return urls;
}
