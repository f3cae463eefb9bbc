// An ESLint rule: no feature may import one that leads back to it.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';

/** In the app a feature is its components and hooks. Screens stand above all of them. */
const FEATURE_FOLDERS = {
  server: ['server/src/features'],
  mobile: ['mobile/components', 'mobile/hooks'],
};
const IMPORT = /(?:from |import\()'([^']+)'/g;

function featureOf(path) {
  for (const [workspace, folders] of Object.entries(FEATURE_FOLDERS)) {
    const folder = folders.find((it) => path.startsWith(`${it}/`));
    const [name, ...rest] = folder ? path.slice(folder.length + 1).split('/') : [];
    if (rest.length > 0) return `${workspace}/${name}`;
  }
  return undefined;
}

const withSlashes = (path) => path.replaceAll(sep, '/');

function featureImportedBy(path, module) {
  if (module.startsWith('@/')) return featureOf(`mobile/${module.slice(2)}`);
  return module.startsWith('.') ? featureOf(withSlashes(join(dirname(path), module))) : undefined;
}

/** Reads the imports as text, which spares parsing every file once more. */
function readImports(root) {
  const imports = new Map();
  for (const folder of Object.values(FEATURE_FOLDERS).flat()) {
    for (const file of readdirSync(join(root, folder), { recursive: true })) {
      const path = withSlashes(join(folder, file));
      const feature = featureOf(path);
      if (!feature || !/(?<!\.test)\.tsx?$/.test(path)) continue;
      const imported = imports.get(feature) ?? new Set();
      for (const [, module] of readFileSync(join(root, path), 'utf8').matchAll(IMPORT))
        imported.add(featureImportedBy(path, module));
      imports.set(feature, imported);
    }
  }
  return imports;
}

function shortestWay(imports, from, to) {
  const ways = new Map([[from, [from]]]);
  for (const [feature, way] of ways) {
    for (const next of imports.get(feature) ?? [])
      if (!ways.has(next)) ways.set(next, [...way, next]);
  }
  return ways.get(to);
}

export function noFeatureCycles(root) {
  let imports;
  return {
    meta: { type: 'problem', messages: { cycle: 'This closes a cycle of features: {{way}}.' } },
    create(context) {
      imports ??= readImports(root);
      const path = withSlashes(relative(root, context.filename));
      const feature = featureOf(path);
      function check({ source }) {
        const imported = source && featureImportedBy(path, String(source.value));
        if (!feature || !imported || imported === feature) return;
        const back = shortestWay(imports, imported, feature);
        if (!back) return;
        const way = [feature, ...back].join(' > ');
        context.report({ node: source, messageId: 'cycle', data: { way } });
      }
      return {
        ImportDeclaration: check,
        ImportExpression: check,
        ExportAllDeclaration: check,
        ExportNamedDeclaration: check,
      };
    },
  };
}
