import { ApiError } from "@/lib/api/api-error";
import { describeRequestError } from "@/lib/api/describe-request-error";
import { isHttpsUrl } from "@/lib/api/https-url";
import { createLocalizer } from "@/lib/i18n/localizer";

test.each([
  [null, "Wait a moment"],
  [1, "Wait 1 second and"],
  [60, "Wait 60 seconds and"],
  [61, "Wait 2 minutes and"],
])("a Retry-After of %j reads %j", (seconds, expected) => {
  expect(
    describeRequestError(new ApiError("rate-limited", seconds), createLocalizer("en").t),
  ).toContain(expected);
});

test.each([
  ["https://example.com/lot?id=1", true],
  ["http://example.com", false],
  ["tel:123", false],
  ["dramworth://bottle/1?next=https://example.com", false],
  ["https://", false],
  [null, false],
])("%j is an HTTPS URL: %s", (url, expected) => {
  expect(isHttpsUrl(url)).toBe(expected);
});
