/** A stage imports only the stages before it. Names joined by `|` stand side by side. */
function pipeline(root, stages) {
  const names = (list) => list.flatMap((stage) => stage.split('|'));
  return stages.flatMap((stage, index) =>
    names([stage]).flatMap((name) => {
      const later = names(stages.slice(index)).filter((other) => other !== name);
      if (later.length === 0) return [];
      return {
        name: `${name}-imports-only-earlier-stages`,
        severity: 'error',
        from: { path: `^${root}/${name}/` },
        to: { path: `^${root}/(${later.join('|')})/` },
      };
    }),
  );
}

module.exports = {
  forbidden: [
    { name: 'no-import-circles', severity: 'error', from: {}, to: { circular: true } },
    ...pipeline('core/src', [
      'model|geo',
      'calibration',
      'tracking',
      'matching',
      'signals',
      'advice|warning|notices|session',
      'drive',
    ]),
    ...pipeline('server/src/signals', [
      'transport',
      'decode',
      'layout|state',
      'checks',
      'forecast',
    ]),
    {
      name: 'signal-stages-do-not-import-their-wiring',
      severity: 'error',
      from: { path: '^server/src/signals/[^/]+/' },
      to: { path: '^server/src/(signals/[^/]+$|(http|storage|feeds|demo)/)' },
    },
  ],
  options: {
    // Counts type imports too.
    tsPreCompilationDeps: true,
    // For the app's `@/` paths.
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'] },
    exclude: 'node_modules|/dist/|^mobile/(ios|android|public|\\.expo)/',
  },
};
