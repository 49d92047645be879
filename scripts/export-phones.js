// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import path from 'node:path';
import { ROOT, expo } from './tools.js';

process.env.EXPO_PUBLIC_API_URL ??= 'https://example.org';

// The Hermes compiler is only shipped for x64.
const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
const output = path.join(ROOT, '.cache/phones');
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode);
