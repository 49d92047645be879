import { execFileSync } from 'node:child_process';
import path from 'node:path';

const cacheVersionFor = (address) =>
  execFileSync(process.execPath, ['-p', 'require("./metro.config.js").cacheVersion'], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: address },
    encoding: 'utf8',
  });

test("a build for another server does not reuse the last one's cached code", () => {
  expect(cacheVersionFor('https://a.example.org')).not.toBe(
    cacheVersionFor('https://b.example.org'),
  );
});
