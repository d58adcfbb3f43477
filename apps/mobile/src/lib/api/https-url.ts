/** URLs come from imported sale records and backup files; another scheme could launch any app. */
export function isHttpsUrl(url: string | null): url is string {
  return url !== null && /^https:\/\/[^\s/]/i.test(url);
}
