import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

// The browser preview accepts any CSS, so only this shows a class that a phone would drop.

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli'), '-i', 'src/theme/global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  },
);
const { rules = {} } = cssToReactNativeRuntime(css.toString(), { inlineRem: 16 });

const screens = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'));

const writtenClasses = screens
  .flatMap((source) => [...source.matchAll(/className=(?:"|\{`)([^"`]*)/gi)])
  .flatMap(([, classes]) => classes.replace(/\$\{.*?(\}|$)/gs, '').match(/\S+/g) ?? []);

test('every class written in a screen has a style on a phone', () => {
  expect(writtenClasses).toContain('px-gutter');
  expect(writtenClasses.filter((name) => !rules[name] || rules[name].warnings?.length)).toEqual([]);
});

test('no class remounts its view on a phone when it is added', () => {
  expect(writtenClasses.filter((name) => rules[name]?.variables || rules[name]?.animation)).toEqual([]);
});

test('no equal share has a minimum width, which a phone would add to it', () => {
  const shares = screens.flatMap((source) => source.match(/[^'"`]*\bflex-1\b[^'"`]*/g) ?? []);

  expect(shares.filter((classes) => /min-w-(?!0)/.test(classes))).toEqual([]);
});
