// Fails when an exported production bundle contains a source file from apps/mobile/dev.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

for (const platform of ["ios", "android"]) {
  const directory = join(process.argv[2], "_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources);

  assert(
    sources.some((source) => source.includes("apps/mobile/src/")),
    `The ${platform} source map lists no file from apps/mobile/src`,
  );
  assert.deepEqual(
    sources.filter((source) => source.includes("apps/mobile/dev/")),
    [],
    `The ${platform} bundle contains files from apps/mobile/dev`,
  );
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
}
