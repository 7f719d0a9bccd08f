// Writes server/openapi.yaml from the Django views, then the app's API types from that file.
// With --check it writes nothing, and fails if either file is out of date.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));

const schema = execFileSync(
  'poetry',
  ['run', 'python', 'manage.py', 'spectacular', '--validate', '--fail-on-warn'],
  { cwd: path.join(rootDirectory, 'server'), encoding: 'utf8' },
);
const generatedFiles = {
  'server/openapi.yaml': schema,
  'src/shared/api/generated/schema.ts': COMMENT_HEADER + astToString(await openapiTS(schema)),
};

for (const [relativePath, content] of Object.entries(generatedFiles)) {
  const filePath = path.join(rootDirectory, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is out of date. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
