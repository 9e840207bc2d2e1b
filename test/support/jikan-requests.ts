import { act } from "@testing-library/react-native";

/** Returns the URLs that `phone` has requested and that match `urlPattern`, in order. */
export function getRequestedUrls(phone, urlPattern = /./) {
  return phone.services.fetch.mock.calls.map(([url]) => url).filter((url) => urlPattern.test(url));
}

/**
 * Defers the responses whose URL matches `urlPattern`, and returns the function that delivers
 * them. They ignore an abort, like a response that has already been received.
 */
export function deferResponses(phone, urlPattern = /./) {
  const sendRequest = phone.services.fetch.getMockImplementation();
  const deferredRequests = [];
  phone.services.fetch.mockImplementation((url, init) =>
    urlPattern.test(url)
      ? new Promise((resolve) => deferredRequests.push({ url, resolve }))
      : sendRequest(url, init),
  );

  return async function deliverResponses() {
    phone.services.fetch.mockImplementation(sendRequest);
    for (const { url, resolve } of deferredRequests) {
      const response = await sendRequest(url);
      const body = await response.text();
      // With the body already read, the app has handled the response when `act` resolves.
      response.text = async () => body;
      await act(async () => resolve(response));
    }
  };
}
