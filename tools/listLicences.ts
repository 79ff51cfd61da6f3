// Writes the About page's list: every package whose code is in a bundle, and every native library.
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LIST = 'src/features/settings/domain/licences.json';

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const npx = (...words: string[]) =>
  execFileSync('npx', words, { stdio: 'inherit' });

function bundledFolders(): string[] {
  const out = mkdtempSync(join(tmpdir(), 'tallyrod-'));
  npx(
    'vite',
    'build',
    '--sourcemap',
    '--logLevel',
    'error',
    '--outDir',
    join(out, 'desktop'),
  );
  for (const platform of ['ios', 'android']) {
    const bundle = join(out, platform);
    npx(
      'react-native',
      'bundle',
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--platform=${platform}`,
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${bundle}.map`,
    );
  }
  const sources = readdirSync(out, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith('.map'))
    .flatMap((name): string[] => readJson(join(out, name)).sources);
  rmSync(out, { recursive: true });
  return sources.flatMap(
    source => /(node_modules\/(@[^/]+\/)?[^/]+\/)+/.exec(source)?.[0] ?? [],
  );
}

function describe(folder: string): {
  name: string;
  licence: string;
  text: string;
} {
  const { name, license } = readJson(join(folder, 'package.json'));
  const texts = readdirSync(folder, { withFileTypes: true })
    .filter(
      entry =>
        entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name),
    )
    .map(entry => readFileSync(join(folder, entry.name), 'utf8').trim());
  return { name, licence: license ?? 'See its text', text: texts.join('\n\n') };
}

const direct = Object.keys(readJson('package.json').dependencies).map(
  name => `node_modules/${name}/`,
);
const byName = new Map(
  [...new Set([...bundledFolders(), ...direct])]
    .map(describe)
    .map(entry => [entry.name, entry]),
);
const entries = [...byName.values()].sort((a, b) =>
  a.name.localeCompare(b.name),
);
writeFileSync(LIST, `${JSON.stringify(entries, null, 2)}\n`);
