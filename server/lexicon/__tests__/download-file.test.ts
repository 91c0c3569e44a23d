import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { downloadIfMissing } from "../sources/download-file";

const CONTENT = "casa 900\n";

const fileServer = createServer((request, response) => {
  if (request.url === "/complete") {
    response.end(CONTENT);
  } else if (request.url === "/interrupted") {
    response.writeHead(200, { "content-length": 1000 }).write(CONTENT, () => response.destroy());
  } else {
    response.writeHead(404).end();
  }
});

let cacheDirectory: string;
let filePath: string;
beforeAll(() => once(fileServer.listen(0, "127.0.0.1"), "listening"));
afterAll(() => fileServer.close().closeAllConnections());
beforeEach(async () => {
  cacheDirectory = await mkdtemp(path.join(tmpdir(), "verbete-download-"));
  filePath = path.join(cacheDirectory, "frequency", "list.txt");
});
afterEach(() => rm(cacheDirectory, { recursive: true }));

function downloadPath(urlPath: string, log = () => {}): Promise<void> {
  const { port } = fileServer.address() as AddressInfo;
  return downloadIfMissing(`http://127.0.0.1:${port}${urlPath}`, filePath, log);
}

test("saves the file and reports its progress", async () => {
  const log = jest.fn();

  await downloadPath("/complete", log);

  expect(await readFile(filePath, "utf8")).toBe(CONTENT);
  expect(log).toHaveBeenCalledWith("list.txt: downloaded 0.0 MB");
});

test("does not request a file that is in the cache", async () => {
  await downloadPath("/complete");

  await expect(downloadPath("/missing")).resolves.toBeUndefined();
});

test.each(["/missing", "/interrupted"])("caches nothing when %s fails", async (urlPath) => {
  await expect(downloadPath(urlPath)).rejects.toThrow(/status 404|terminated/);

  expect(existsSync(filePath)).toBe(false);
});
