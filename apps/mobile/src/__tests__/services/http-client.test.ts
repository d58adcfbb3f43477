/**
 * jsdom supplies the XMLHttpRequest that the client uses on a phone.
 * @jest-environment jsdom
 */
import "../helpers/text-encoder";

import { once } from "node:events";
import { createServer } from "node:http";

import { createHttpClient } from "@/services/http-client";
import { createIdentifyClient } from "@/services/identify-client";
import { createValuationClient } from "@/services/valuation-client";

const API_ERROR = JSON.stringify({ code: "error", detail: "The cause." });
const HTML_PAGE = "<html><h1>Error</h1></html>";

let server;

/** Starts a loopback server that gives every request the same answer, or none without `status`. */
async function startServer({ status, body = "{}", headers = {} } = {}) {
  const requests = [];
  server = createServer(async (request, response) => {
    let requestBody = "";
    for await (const chunk of request) requestBody += chunk;
    requests.push({ url: request.url, headers: request.headers, body: requestBody });
    if (!status) return;
    const corsHeaders = {
      "Access-Control-Allow-Origin": "*",
      "Access-Control-Expose-Headers": "Retry-After",
    };
    response.writeHead(status, { ...corsHeaders, ...headers }).end(body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}

async function fetchError(url, { timeoutMs = 10_000, signal } = {}) {
  const sendRequest = createHttpClient(url, timeoutMs);
  return sendRequest({ url: "/" }, signal).catch((error) => error);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
  jest.restoreAllMocks();
});

describe("errors", () => {
  test.each([
    [400, API_ERROR, "rejected"],
    [413, API_ERROR, "rejected"],
    [404, API_ERROR, "not-found"],
    [503, API_ERROR, "server"],
    [404, HTML_PAGE, "server"],
    [502, HTML_PAGE, "server"],
    [200, HTML_PAGE, "server"],
    [200, '{"matches": [', "server"],
    [200, "null", "server"],
    [200, "", "server"],
  ])("status %d with %j is %s", async (status, body, expectedKind) => {
    const { url } = await startServer({ status, body });

    expect((await fetchError(url)).kind).toBe(expectedKind);
  });

  test.each([
    [{ "Retry-After": "30" }, 30],
    [{ "Retry-After": "Sun, 10 Jan 2027 12:00:00 GMT" }, null],
    [{ "Retry-After": "-5" }, null],
    [{}, null],
  ])("status 429 with %j waits %j seconds", async (headers, retryAfterSeconds) => {
    const { url } = await startServer({ status: 429, body: HTML_PAGE, headers });

    expect(await fetchError(url)).toMatchObject({ kind: "rate-limited", retryAfterSeconds });
  });

  test("no answer within the timeout is a timeout", async () => {
    const { url } = await startServer();

    expect((await fetchError(url, { timeoutMs: 50 })).kind).toBe("timeout");
  });

  test("a request that can be cancelled also times out", async () => {
    const { url } = await startServer();
    const { signal } = new AbortController();

    expect((await fetchError(url, { timeoutMs: 50, signal })).kind).toBe("timeout");
  });

  test("a dropped connection is a network error", async () => {
    // jsdom also reports the failure to the console.
    jest.spyOn(console, "error").mockImplementation(() => {});
    const { url } = await startServer();
    server.on("connection", (socket) => socket.destroy());

    expect((await fetchError(url)).kind).toBe("network");
  });

  test("an abort rejects and closes the connection", async () => {
    const { url } = await startServer();
    const controller = new AbortController();
    const error = fetchError(url, { signal: controller.signal });
    const [, response] = await once(server, "request");

    controller.abort();

    await once(response, "close");
    expect((await error).kind).toBe("cancelled");
  });
});

describe("API clients", () => {
  const SENDERS = {
    photo: (url) =>
      createIdentifyClient(url, async () => new Blob(["JPEG"])).identifyPhoto("photo.jpg"),
    search: (url) => createIdentifyClient(url).searchByName("山崎12"),
    valuation: (url) => createValuationClient(url).getValuation("a&b", "GBP"),
  };

  test.each([
    ["photo", 20_000],
    ["valuation", 10_000],
  ])("a %s request times out after %d ms", async (name, expectedTimeoutMs) => {
    const { url } = await startServer({ status: 200 });
    const createTimeoutSignal = jest.spyOn(AbortSignal, "timeout");

    await SENDERS[name](url);

    expect(createTimeoutSignal).toHaveBeenCalledWith(expectedTimeoutMs);
  });

  test.each([
    ["photo", "/identify", ["photo"]],
    ["search", "/identify", ["query"]],
    ["valuation", "/valuation?catalogId=a%26b&currency=GBP", []],
  ])("a %s request carries no user identifier", async (name, expectedUrl, expectedFields) => {
    const { url, requests } = await startServer({
      status: 200,
      headers: { "Set-Cookie": "visitor=1" },
    });
    const setRequestHeader = jest.spyOn(XMLHttpRequest.prototype, "setRequestHeader");

    await SENDERS[name](url);
    await SENDERS[name](url);

    const request = requests[1];
    expect(request.url).toBe(expectedUrl);
    expect([...request.body.matchAll(/; name="(\w+)"/g)].map(([, field]) => field)).toEqual(
      expectedFields,
    );
    expect(new Set(setRequestHeader.mock.calls.map(([header]) => header))).toEqual(
      new Set(["Accept"]),
    );
    expect(setRequestHeader.mock.contexts[0].withCredentials).toBe(false);
    expect(request.headers.cookie).toBeUndefined();
  });
});
