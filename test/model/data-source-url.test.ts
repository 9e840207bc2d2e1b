import { parseDataSourceUrl } from "@/model/data-source-url";

test.each([
  "https://jikan.example/v4",
  "  https://jikan.example/v4/ \n",
  "jikan.example/v4",
  "HTTPS://Jikan.Example/v4",
  "ｈｔｔｐｓ：／／ｊｉｋａｎ．ｅｘａｍｐｌｅ／ｖ４",
  "https://jikan.example:443/v4/?ref=chat#top",
  "Try this one (https://jikan.example/v4).",
  "<https://jikan.example/v4>",
  "“https://jikan.example/v4”",
  "`https://jikan.example/v4`",
  "「https://jikan.example/v4」",
  '"jikan.example/v4"',
])("reads %j as https://jikan.example/v4", (input) => {
  expect(parseDataSourceUrl(input)).toEqual({ baseUrl: "https://jikan.example/v4" });
});

test("keeps the port and the case of the path", () => {
  expect(parseDataSourceUrl("jikan.example:8443/API/v4")).toEqual({
    baseUrl: "https://jikan.example:8443/API/v4",
  });
});

test.each([
  [" ", "required"],
  ["http://jikan.example/v4", "notHttps"],
  ["ftp://jikan.example", "notHttps"],
  ["my jikan server", "malformed"],
  ["https://", "malformed"],
  ["https:/jikan.example/v4", "malformed"],
  ["https//jikan.example/v4", "malformed"],
  ["https://user:password@jikan.example/v4", "malformed"],
])("rejects %j as %s", (input, error) => {
  expect(parseDataSourceUrl(input)).toEqual({ error });
});
